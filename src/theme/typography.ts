import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { StyleSheet } from 'react-native';

export const fontSources = { PlusJakartaSans_600SemiBold, PlusJakartaSans_800ExtraBold };

const REGULAR = 'PlusJakartaSans_600SemiBold';
const HEAVY = 'PlusJakartaSans_800ExtraBold';

export const typography = StyleSheet.create({
  /** The rep count and the countdown, read from 2 m. */
  giant: { fontFamily: HEAVY, fontSize: 150, lineHeight: 170, letterSpacing: -4 },
  display: { fontFamily: HEAVY, fontSize: 48, lineHeight: 58, letterSpacing: -1 },
  indicator: { fontFamily: HEAVY, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  title: { fontFamily: HEAVY, fontSize: 30, lineHeight: 38, letterSpacing: -0.6 },
  heading: { fontFamily: HEAVY, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  subheading: { fontFamily: HEAVY, fontSize: 19, lineHeight: 25 },
  button: { fontFamily: HEAVY, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: HEAVY, fontSize: 15, lineHeight: 20 },
  input: { fontFamily: REGULAR, fontSize: 17 },
  body: { fontFamily: REGULAR, fontSize: 14, lineHeight: 21 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: HEAVY,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;
