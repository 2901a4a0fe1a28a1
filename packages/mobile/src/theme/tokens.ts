// Every colour, size and type style of the app.

import type { TextStyle } from 'react-native';

const lightColors = {
  page: '#FBFBFC',
  inset: '#F1F2F6',
  card: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  neutralButton: '#E9EAEF',
  text: '#111216',
  secondary: '#61646C',
  hairline: '#E3E4E8',
  controlBorder: '#8A8D95',
  inactiveTrack: '#B9BCC4',
  accent: '#0761E0',
  accentTint: '#E7F0FE',
  accentHalo: '#0761E040',
  onAccent: '#FFFFFF',
  good: '#1B7A3A',
  goodTint: '#E4F5E9',
  warning: '#8F5600',
  warningTint: '#FFF1D6',
  bad: '#C4261D',
  badTint: '#FDE9E7',
  neutral: '#61646C',
  neutralTint: '#F1F2F6',
  inverse: '#FBFBFC',
  inverseTint: '#111216',
  star: '#F5A800',
  starOutline: '#B57A00',
  scrim: '#0B0C0F99',
};

type Colors = typeof lightColors;
export type ColorName = keyof Colors;

/** A foreground colour that has a matching `<tone>Tint` background. */
export type Tone =
  'accent' | 'good' | 'warning' | 'bad' | 'neutral' | 'inverse';

const darkColors: Colors = {
  page: '#1B1C1F',
  inset: '#27282C',
  card: '#2E3035',
  selectedSegment: '#45474E',
  neutralButton: '#393B41',
  text: '#F6F7F9',
  secondary: '#A2A5AD',
  hairline: '#393B41',
  controlBorder: '#8A8D95',
  inactiveTrack: '#5A5D65',
  accent: '#5AA4FF',
  accentTint: '#14294A',
  accentHalo: '#5AA4FF4D',
  onAccent: '#06142B',
  good: '#4CD471',
  goodTint: '#12301C',
  warning: '#FFC043',
  warningTint: '#38290A',
  bad: '#FF7A70',
  badTint: '#3D1614',
  neutral: '#A2A5AD',
  neutralTint: '#27282C',
  inverse: '#111216',
  inverseTint: '#F6F7F9',
  star: '#F5A800',
  starOutline: '#F5A800',
  scrim: '#000000B3',
};

/** The terminal panel and hero cards, which are near-black in both themes. */
export const terminalColors = {
  ...darkColors,
  page: '#0B0C0F',
  inset: '#202227',
  hairline: '#23252B',
  secondary: '#9598A0',
  accent: '#FFC043',
  accentTint: '#38290A',
  onAccent: '#0B0C0F',
  selectedRow: '#17181D',
  flapTop: '#2A2C33',
  flapBottom: '#1E2025',
  outline: '#393B41',
};

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
}

export const themes = {
  light: { scheme: 'light', colors: lightColors },
  dark: { scheme: 'dark', colors: darkColors },
  terminal: { scheme: 'dark', colors: terminalColors },
} satisfies Record<string, Theme>;

export const lineBadgeColors = {
  text: '#FFFFFF',
  backgrounds: [
    '#0761E0',
    '#7A3FD1',
    '#0B7A6E',
    '#C2410C',
    '#B8237A',
    '#4D7A0F',
  ],
} as const;

export const tabBadgeColors = { backgroundColor: '#C4261D', color: '#FFFFFF' };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sm: 8, md: 12, lg: 16, xl: 22, full: 999 };

export const sizes = {
  touchTarget: 44,
  control: 50,
  readableWidth: 640,
  twoPaneMinWidth: 768,
};

export const shadows = {
  control: '0 1px 3px #00000024',
  floating: '0 4px 14px #0000002E',
};

/** PostScript names, which are also the font files' names. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'JetBrainsMono-Medium',
  monoBold: 'JetBrainsMono-Bold',
};

export const typography = {
  title: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  monoTitle: { fontFamily: fonts.monoBold, fontSize: 28, lineHeight: 36 },
  mono: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 20 },
  monoLabel: {
    fontFamily: fonts.mono,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
  },
} satisfies Record<string, TextStyle>;
