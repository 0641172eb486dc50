import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

let mode: Promise<void> | undefined;

/** Lets the app sound with the silent switch on and the screen locked, without stopping the athlete's music. */
export const prepareAudio = (): Promise<void> =>
  (mode ??= setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // iOS would turn the music down for the whole session, during which the app plays silence to stay awake.
    interruptionMode: Platform.OS === 'ios' ? 'mixWithOthers' : 'duckOthers',
  }).catch((error: unknown) => {
    mode = undefined;
    throw error;
  }));
