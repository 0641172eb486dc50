import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { PROTOCOL_IDS, type ProtocolId } from '@/shared/domain/protocol';
import { Choices } from '@/shared/ui/Choices';

const ONE_LINE_FROM = 390;

export function ProtocolChoice(props: {
  value: ProtocolId;
  onChange(protocol: ProtocolId): void;
}): ReactElement {
  const { t } = useTranslation();
  const narrow = useWindowDimensions().width < ONE_LINE_FROM;
  const options = PROTOCOL_IDS.map((value) => ({ value, label: t(`protocol.${value}`) }));
  return <Choices scroll={narrow} label={t('common.tabs.test')} options={options} {...props} />;
}
