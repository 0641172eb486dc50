import { router, type Href } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';

export function ImportRows({ onLeave }: { onLeave?(): void }): ReactElement {
  const { t } = useTranslation();
  function open(route: Href): void {
    onLeave?.();
    router.push(route);
  }
  return (
    <VStack gap="sm">
      <Row
        icon={Table}
        title={t('club.roster.title')}
        detail={t('club.roster.detail')}
        onPress={() => open('/roster')}
      />
      <Row
        icon={FileInput}
        title={t('club.receive.title')}
        detail={t('club.receive.detail')}
        onPress={() => open('/open-test')}
      />
    </VStack>
  );
}
