import { createAudioPlayer } from 'expo-audio';

import { logError } from '@/infrastructure/errorLog';

import { prepareAudio } from '../bell/audio';
import { SILENCE } from '../bell/sounds';
import type { Waker } from './keepAlive.types';

const CHECK_MS = 1000;

let stopPlaying: (() => void) | undefined;

/** iOS suspends an app between one bell and the next, unless it goes on playing something. */
export const waker: Waker | null = {
  async start() {
    await prepareAudio();
    const player = createAudioPlayer(SILENCE);
    player.loop = true;
    function play(): void {
      try {
        if (!player.playing) player.play();
      } catch (error) {
        logError('keepAlive.play', error);
      }
    }
    play();
    // expo-audio pauses for good when headphones are unplugged, and after some interruptions.
    const check = setInterval(play, CHECK_MS);
    stopPlaying = () => {
      clearInterval(check);
      player.pause();
      player.remove();
    };
  },
  async stop() {
    stopPlaying?.();
    stopPlaying = undefined;
  },
};
