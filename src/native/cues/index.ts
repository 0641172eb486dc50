import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { useEffect, useId } from 'react';

import { logError } from '@/infrastructure/errorLog';

// Each of these can reject or hang, and none matters enough to stop a workout. Nothing waits for them.
const report =
  (place: `cues.${string}`) =>
  (error: unknown): void =>
    logError(place, error);

export const stopSpeaking = (): void => void Speech.stop().catch(report('cues.speech'));

/** Cuts off whatever is being said, because a queued cue would come late. */
export function speak(text: string, language: string): void {
  stopSpeaking();
  // In the app's own audio session, iOS would obey the silent switch and stop the athlete's music for good.
  Speech.speak(text, { language, useApplicationAudioSession: false });
}

const BUZZES = {
  tick: () => Haptics.selectionAsync(),
  signal: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export const buzz = (kind: keyof typeof BUZZES): void => void BUZZES[kind]().catch(report('cues.buzz'));

export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const isHeld = activateKeepAwakeAsync(tag).then(() => true, report('cues.stayAwake'));
    return () => void isHeld.then((is) => is && deactivateKeepAwake(tag)).catch(report('cues.stayAwake'));
  }, [tag]);
}
