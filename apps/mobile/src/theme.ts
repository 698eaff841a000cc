const darkColors = {
  background: '#0E1114',
  surface: '#181C21',
  surfaceVariant: '#222830',
  outline: '#2A3038',
  onSurface: '#F4F7FA',
  onSurfaceVariant: '#98A3B0',
  primary: '#55B1FF',
  onPrimary: '#04121F',
  primaryContainer: '#15273A',
  success: '#3FD07A',
  warning: '#FFB547',
  error: '#FF6B61',
  onError: '#1F0504',
  gold: '#FFC94D',
  goldText: '#FFC94D',
  /** The raised part of a segmented control. */
  selectedSegment: '#0E1114',
  switchTrack: '#4A5461',
  backdrop: '#000000A6',
};

export type ColorToken = keyof typeof darkColors;

const lightColors: Record<ColorToken, string> = {
  background: '#F3F6F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E7ECF2',
  outline: '#D9E0E7',
  onSurface: '#0F1720',
  onSurfaceVariant: '#566372',
  primary: '#0B6BCB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1EFFC',
  success: '#13804A',
  warning: '#9A5B00',
  error: '#C9302A',
  onError: '#FFFFFF',
  gold: '#D18F00',
  goldText: '#946A00',
  selectedSegment: '#FFFFFF',
  switchTrack: '#AEB8C4',
  backdrop: '#0F172073',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error' | 'gold' | 'violet';

/** A tinted surface. `foreground` has a contrast of at least 4.5:1 on `background`. */
interface ToneColors {
  foreground: string;
  background: string;
  border: string;
}

const darkTones: Record<Tone, ToneColors> = {
  neutral: { foreground: '#A9B3BF', background: '#272D35', border: '#2A3038' },
  primary: { foreground: '#55B1FF', background: '#15273A', border: '#2C5A84' },
  success: { foreground: '#3FD07A', background: '#1B3529', border: '#27603F' },
  warning: { foreground: '#FFB547', background: '#372E20', border: '#6B5127' },
  error: { foreground: '#FF8279', background: '#3A2427', border: '#74383A' },
  gold: { foreground: '#FFC94D', background: '#2A261B', border: '#7A642C' },
  violet: { foreground: '#BDA4FF', background: '#322C4A', border: '#55478A' },
};

const lightTones: Record<Tone, ToneColors> = {
  neutral: { foreground: '#566372', background: '#E7ECF2', border: '#D9E0E7' },
  primary: { foreground: '#0A62BA', background: '#E1EFFC', border: '#A9CDF1' },
  success: { foreground: '#0F6B3E', background: '#DFF2E8', border: '#A5D5BB' },
  warning: { foreground: '#8A5100', background: '#FBEBD3', border: '#E6C48E' },
  error: { foreground: '#B3261E', background: '#FBE3E1', border: '#EDB1AD' },
  gold: { foreground: '#805B00', background: '#FDF4DA', border: '#E3C575' },
  violet: { foreground: '#5B3CC4', background: '#EBE5FD', border: '#C5B6F4' },
};

/** Gold that is dark enough for text looks brown in the light theme, so icons take `colors.gold`. */
export function getIconTint({ colors, tones }: Theme, tone: Tone): string {
  return tone === 'gold' ? colors.gold : tones[tone].foreground;
}

export interface Theme {
  isDark: boolean;
  colors: Record<ColorToken, string>;
  tones: Record<Tone, ToneColors>;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors, tones: darkTones };
export const lightTheme: Theme = { isDark: false, colors: lightColors, tones: lightTones };

/** Maps are snow-coloured in both themes, so that black slopes stay legible. */
export const mapColors = {
  background: '#EEF3F8',
  casing: '#FFFFFF',
  green: '#1FA35B',
  blue: '#1F78E0',
  red: '#E5373B',
  black: '#15191E',
  unrated: '#8793A0',
  lift: '#39434E',
  openLift: '#13804A',
  closedLift: '#8793A0',
  route: '#0B6BCB',
  highlight: '#FFC94D',
  label: '#27303A',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { control: 12, card: 16, sheet: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 44;
/** For controls that are used in gloves. */
export const LARGE_TOUCH_TARGET_SIZE = 64;
export const FLOATING_SHADOW = '0 2px 10px rgba(4, 18, 31, 0.25)';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figure: 'BarlowSemiCondensed_600SemiBold',
};

/** Adds an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
