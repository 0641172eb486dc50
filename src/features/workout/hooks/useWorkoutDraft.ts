import { router } from 'expo-router';
import { useEffect } from 'react';

import { reopenDraft } from '../services/liveWorkout';

/** At launch, opens the effort sheet of a session that was finished and not saved. */
export function useWorkoutDraft(): void {
  useEffect(() => {
    void reopenDraft().then((unsaved) => unsaved && 'draft' in unsaved && router.navigate('/live'));
  }, []);
}
