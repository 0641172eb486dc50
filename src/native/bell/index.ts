import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { logError } from '@/infrastructure/errorLog';

import { prepareAudio } from './audio';
import { BELLS } from './sounds';
import type { Bell } from './strokes';

export type { Bell };

const players: Partial<Record<Bell, AudioPlayer>> = {};
const playerOf = (bell: Bell): AudioPlayer => (players[bell] ??= createAudioPlayer(BELLS[bell]));
const report = (error: unknown): void => logError('cues.bell', error);

/** Loads the sounds, so that the first is not late. */
export function prepareBell(): void {
  prepareAudio()
    .then(() => (Object.keys(BELLS) as Bell[]).forEach(playerOf))
    .catch(report);
}

/** Never throws, and nothing waits for it. */
export function ringBell(bell: Bell): void {
  prepareAudio()
    // A player stays at the end of what it has played.
    .then(() => playerOf(bell).seekTo(0))
    .then(() => playerOf(bell).play())
    .catch(report);
}
