const light = {
  ground: '#FFFFFF',
  surface: '#FFFFFF',
  sunken: '#F4F4F6',
  input: '#FAFAFB',
  ink: '#18181B',
  secondary: '#626268',
  hairline: '#E0E0E4',
  inputBorder: '#D7D7DC',
  /** Accent text, icons and borders. */
  accent: '#A9151A',
  /** The accent as a button's ground, under `onFill`. */
  accentFill: '#A9151A',
  onFill: '#FFFFFF',
  accentTint: '#FCEBEC',
  selected: '#FFF7F7',

  // Status has its own hues, and `low` leans orange, so that the brand crimson never reads as "bad".
  good: '#12753F',
  goodTint: '#E5F5EB',
  fair: '#8F6200',
  /** Amber for shapes, where the darker text colour would look brown. */
  fairMark: '#C98500',
  fairTint: '#FDF3D7',
  low: '#C43D0B',
  lowTint: '#FFF0E8',
  info: '#1763B8',
  infoTint: '#E8F1FC',

  zone1: '#5D6B7C',
  zone2: '#1763B8',
  zone3: '#12753F',
  zone4: '#A35A00',
  zone5: '#A3218E',
  leftLeg: '#1763B8',
  rightLeg: '#A35A00',
  teal: '#0E8A96',

  // Drawn over other content or the camera picture, so the same in both schemes.
  backdrop: 'rgba(20,20,23,0.6)',
  stage: '#000000',
  stageScrim: 'rgba(0,0,0,0.62)',
  onStage: '#FFFFFF',
  stageGood: '#5BE49B',
  stageWarn: '#FFD25E',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  ground: '#000000',
  surface: '#212225',
  sunken: '#2E3135',
  input: '#212225',
  ink: '#FFFFFF',
  secondary: '#B0B4BA',
  hairline: '#3A3D42',
  inputBorder: '#55595F',
  accent: '#FF8A8E',
  accentFill: '#C4222A',
  accentTint: '#3D1A1C',
  selected: '#2C1517',

  good: '#56D48C',
  goodTint: '#12301F',
  fair: '#F2C14E',
  fairMark: '#F2C14E',
  fairTint: '#352A0C',
  low: '#FF9059',
  lowTint: '#3C1F10',
  info: '#74B4FF',
  infoTint: '#12263F',

  zone1: '#A6B3C2',
  zone2: '#74B4FF',
  zone3: '#56D48C',
  zone4: '#FFB04D',
  zone5: '#F28BE0',
  leftLeg: '#74B4FF',
  rightLeg: '#FFB04D',
  teal: '#4FD1DB',
};

export const palettes = { light, dark };

/** A status colour. Each has a `…Tint` to stand on, and always comes with a word or a shape. */
export type Tone = 'good' | 'fair' | 'low' | 'info';
