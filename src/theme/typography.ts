import { StyleSheet } from 'react-native';

import { font } from './fonts';

export const typography = StyleSheet.create({
  eyebrow: {
    fontFamily: font.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  title: { fontFamily: font.heavy, fontSize: 27, lineHeight: 34 },
  heading: { fontFamily: font.heavy, fontSize: 19, lineHeight: 26 },
  subtitle: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: font.bold, fontSize: 15, lineHeight: 21 },
  button: { fontFamily: font.heavy, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: font.bold, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: font.heavy, fontSize: 24, lineHeight: 30, fontVariant: ['tabular-nums'] },
  display: { fontFamily: font.heavy, fontSize: 64, lineHeight: 72, fontVariant: ['tabular-nums'] },
});

export type TextKind = keyof typeof typography;
