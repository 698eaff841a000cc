import type { RaThemeOptions } from 'react-admin';

/** The phone app's tokens. */
const DARK_COLORS = {
  background: '#0E1114',
  surface: '#181C21',
  surfaceVariant: '#222830',
  outline: '#2A3038',
  onSurface: '#F4F7FA',
  onSurfaceVariant: '#98A3B0',
  primary: '#55B1FF',
  primaryHover: '#82C5FF',
  onPrimary: '#04121F',
  primaryContainer: '#15273A',
  success: '#3FD07A',
  warning: '#FFB547',
  error: '#FF8279',
};

const LIGHT_COLORS: typeof DARK_COLORS = {
  background: '#F3F6F9',
  surface: '#FFFFFF',
  surfaceVariant: '#E7ECF2',
  outline: '#D9E0E7',
  onSurface: '#0F1720',
  onSurfaceVariant: '#566372',
  primary: '#0A62BA',
  primaryHover: '#084F97',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1EFFC',
  success: '#0F6B3E',
  warning: '#8A5100',
  error: '#B3261E',
};

export const SLOPE_COLORS = {
  green: '#1FA35B',
  blue: '#1F78E0',
  red: '#E5373B',
  black: '#15191E',
  unrated: '#98A3B0',
};

/** The European avalanche danger scale. */
export const DANGER_COLORS = {
  1: { backgroundColor: '#CCFF66', color: '#0F1720' },
  2: { backgroundColor: '#FFFF00', color: '#0F1720' },
  3: { backgroundColor: '#FF9900', color: '#0F1720' },
  4: { backgroundColor: '#FF0000', color: '#000000' },
  5: { backgroundColor: '#800000', color: '#FFFFFF' },
};

function createTheme(mode: 'dark' | 'light', colors: typeof DARK_COLORS): RaThemeOptions {
  const border = `1px solid ${colors.outline}`;
  const inputProps = {
    variant: 'outlined',
    size: 'small',
    margin: 'dense',
    fullWidth: true,
  } as const;
  const primary = {
    main: colors.primary,
    dark: colors.primaryHover,
    contrastText: colors.onPrimary,
  };

  return {
    palette: {
      mode,
      primary,
      secondary: primary,
      info: primary,
      success: { main: colors.success },
      warning: { main: colors.warning },
      error: { main: colors.error, dark: colors.error },
      background: { default: colors.background, paper: colors.surface },
      text: {
        primary: colors.onSurface,
        secondary: colors.onSurfaceVariant,
        disabled: colors.onSurfaceVariant,
      },
      divider: colors.outline,
      action: {
        selected: colors.primaryContainer,
        hover: colors.surfaceVariant,
        selectedOpacity: 0.1,
      },
    },
    shape: { borderRadius: 12 },
    typography: {
      fontFamily: '"Inter Variable", sans-serif',
      h1: { fontSize: 30, fontWeight: 700, letterSpacing: '-0.02em' },
      h2: { fontSize: 17, fontWeight: 600 },
      body1: { fontSize: 15 },
      body2: { fontSize: 14 },
      caption: { fontSize: 13 },
      overline: { fontSize: 11, fontWeight: 600, letterSpacing: '0.07em' },
      button: { textTransform: 'none', fontWeight: 600 },
    },
    components: {
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none', border } } },
      MuiCard: { defaultProps: { elevation: 0 }, styleOverrides: { root: { borderRadius: 16 } } },
      MuiDialog: { styleOverrides: { paper: { borderRadius: 24, padding: 8 } } },
      MuiDialogTitle: { styleOverrides: { root: { fontWeight: 700 } } },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: { root: { minHeight: 40, paddingInline: 16, whiteSpace: 'nowrap' } },
      },
      MuiChip: { styleOverrides: { root: { fontWeight: 600 } } },
      MuiTextField: { defaultProps: inputProps },
      MuiFormControl: { defaultProps: inputProps },
      MuiOutlinedInput: { styleOverrides: { root: { backgroundColor: colors.surface } } },
      MuiTableCell: {
        styleOverrides: {
          root: { borderBottom: border, fontVariantNumeric: 'tabular-nums' },
          sizeSmall: { padding: '12px 16px' },
          paddingCheckbox: { padding: '0 0 0 8px' },
          head: {
            color: colors.onSurfaceVariant,
            fontSize: 11,
            fontWeight: 600,
            letterSpacing: '0.07em',
            textTransform: 'uppercase',
            whiteSpace: 'nowrap',
          },
        },
      },
      MuiTableBody: { styleOverrides: { root: { '& > tr:last-child > td': { borderBottom: 0 } } } },
      MuiSnackbarContent: {
        styleOverrides: {
          root: { backgroundColor: colors.surfaceVariant, color: colors.onSurface },
        },
      },
    },
  };
}

export const darkTheme = createTheme('dark', DARK_COLORS);
export const lightTheme = createTheme('light', LIGHT_COLORS);
