import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import { useEffect, useId } from 'react';

// Each of these can reject or hang, and none matters enough to stop a workout. Nothing waits for them.
const ignore = (): void => undefined;

export const stopSpeaking = (): void => void Speech.stop().catch(ignore);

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

export const buzz = (kind: keyof typeof BUZZES): void => void BUZZES[kind]().catch(ignore);

export function useStayAwake(): void {
  const tag = useId();
  useEffect(() => {
    const held = activateKeepAwakeAsync(tag);
    held.catch(ignore);
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
  }, [tag]);
}
