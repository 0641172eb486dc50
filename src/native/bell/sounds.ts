export const BELLS = {
  start: require('@/assets/sounds/start.wav') as number,
  warning: require('@/assets/sounds/warning.wav') as number,
  end: require('@/assets/sounds/end.wav') as number,
};

export const SILENCE: number = require('@/assets/sounds/silence.wav');
