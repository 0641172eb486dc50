import { useLocalSearchParams } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { useSavedTest, useWording } from '@/features/kick-test';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { LoadedRecord } from '@/shared/ui/Loaded';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';

import { useShareTest } from '../hooks/mutations';
import { testLine } from '../presentation/testLine';

/** Says what the file holds before it leaves. */
export function ShareTestScreen(): ReactElement {
  const words = useWording();
  const { t } = words;
  const { id } = useLocalSearchParams<{ id: string }>();
  const stored = useSavedTest(id);
  const { write, writing } = useShareTest();
  return (
    <LoadedRecord query={stored}>
      {(test) => (
        <Screen
          back
          width="form"
          title={t('club.share.action')}
          subtitle={testLine(test, words)}
          footer={
            <Button icon={Share2} label={t('club.share.send')} busy={writing} onPress={() => write(test)} />
          }
        >
          <VStack gap="sm">
            <Row icon={Zap} title={t('club.share.holds')} detail={t('club.share.holdsDetail')} />
            <Row icon={ShieldCheck} title={t('club.share.stays')} detail={t('club.share.staysDetail')} />
          </VStack>
        </Screen>
      )}
    </LoadedRecord>
  );
}
