import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PROTOCOL_IDS, type ProtocolId } from '@/shared/domain/protocol';
import { Choices } from '@/shared/ui/Choices';

export function ProtocolChoice(props: {
  value: ProtocolId;
  onChange(protocol: ProtocolId): void;
}): ReactElement {
  const { t } = useTranslation();
  const options = PROTOCOL_IDS.map((value) => ({ value, label: t(`protocol.${value}`) }));
  return <Choices label={t('common.tabs.test')} options={options} {...props} />;
}
