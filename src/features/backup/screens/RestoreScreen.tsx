import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { goBack } from '@/shared/ui/goBack';

import { RestoreFlow } from '../components/RestoreFlow';

export function RestoreScreen(): ReactElement {
  return <RestoreFlow onBack={goBack} onDone={() => router.dismissTo('/')} />;
}
