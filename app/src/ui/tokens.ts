import type { TextStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 4, md: 6, lg: 12, full: 999 } as const;
export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const sizes = {
  touchTarget: 44,
  header: 56,
  dialogWidth: 460,
  listPaneWidth: 400,
  contentWidth: 800,
  deskBreakpoint: 900,
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} as const satisfies Record<string, TextStyle>;

const lightColors = {
  background: '#EEF1F5',
  surface: '#FFFFFF',
  pressed: '#E1E6EE',
  divider: '#D5DBE4',
  border: '#778294',
  text: '#131B29',
  muted: '#4E5A6C',
  accent: '#1F4E9E',
  accentSurface: '#E3ECFB',
  onAccent: '#FFFFFF',
  danger: '#B3211B',
  dangerSurface: '#FDE9E7',
  onDanger: '#FFFFFF',
  warning: '#754A00',
  warningSurface: '#FFF1D0',
  success: '#17653A',
  successSurface: '#E0F3E7',
  scrim: 'rgba(8, 12, 20, 0.6)',
  /** Camera, viewer and call screens are black in both themes. */
  media: '#000000',
  onMedia: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0C111A',
  surface: '#161D29',
  pressed: '#252F40',
  divider: '#2C3647',
  border: '#78859A',
  text: '#E9EDF4',
  muted: '#A7B2C3',
  accent: '#93B8FA',
  accentSurface: '#1B2D4D',
  onAccent: '#0A1A36',
  danger: '#FF9B92',
  dangerSurface: '#451A18',
  onDanger: '#330705',
  warning: '#F2C56B',
  warningSurface: '#3A2C0D',
  success: '#83D6A3',
  successSurface: '#133222',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const toneColors: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'muted', background: 'pressed' },
  accent: { foreground: 'accent', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};
