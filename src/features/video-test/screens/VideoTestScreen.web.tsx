import { lazy, type ReactElement, Suspense } from 'react';
import { WithTestSubject } from '@/features/kick-test';

const VideoTestSteps = lazy(() => import('../components/VideoTestSteps'));

export function VideoTestScreen(): ReactElement {
  return (
    <Suspense>
      <WithTestSubject>{(order) => <VideoTestSteps key={order.protocol.id} {...order} />}</WithTestSubject>
    </Suspense>
  );
}
