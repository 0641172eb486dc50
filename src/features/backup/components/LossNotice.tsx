import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n';
import type { Loss } from '@/infrastructure/database/records/mend';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';

import { lossText } from './recordWords';

const SHOWN_AT_FIRST = 8;

/** Names each thing that could not be read. Nothing if all could. */
export function LossNotice({
  title,
  losses,
}: {
  title: string;
  losses: readonly Loss[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [all, setAll] = useState(false);
  if (!losses.length) return null;
  const shown = all ? losses : losses.slice(0, SHOWN_AT_FIRST);
  return (
    <Notice tone="fair" title={title} message={shown.map((loss) => lossText(loss, t, format)).join('\n')}>
      {shown.length < losses.length && (
        <Button
          kind="quiet"
          label={t('data.loss.showAll', { n: losses.length })}
          onPress={() => setAll(true)}
        />
      )}
    </Notice>
  );
}
