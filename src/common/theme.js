import { Platform, StyleSheet, useColorScheme } from 'react-native';

const LIGHT_COLORS = {
  header: '#183D72',
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#C9D8EE',
  background: '#F1F2F4',
  surface: '#FFFFFF',
  raisedSurface: '#FFFFFF',
  text: '#16233A',
  secondaryText: '#4F6378',
  heading: '#183D72',
  primary: '#183D72',
  onPrimary: '#FFFFFF',
  link: '#0A66B3',
  selection: '#E0ECF7',
  editedSurface: '#F1F7FD',
  divider: '#E1E5EB',
  track: '#E3E7EC',
  mutedSurface: '#E8EAEE',
  ringTrack: '#D5E0EE',
  inactiveControl: '#AEB9C7',
  switchThumb: '#FFFFFF',
  activeControl: '#0B6FC2',
  accent: '#1AAEFF',
  illustrationShade: '#0B6FC2',
  scrim: '#0D162499',
  toast: '#16233A',
  onToast: '#FFFFFF',
  toastLink: '#5CC4FF',
  toastSuccess: '#5FD68C',
  toastError: '#FF8A93',
  info: '#0A66B3',
  infoSurface: '#E0ECF7',
  success: '#14733A',
  successSurface: '#E2F4E8',
  warning: '#9A4508',
  warningSurface: '#FDEBD7',
  error: '#BD2334',
  errorSurface: '#FDECEE',
  onError: '#FFFFFF',
  directory: '#0B6FC2',
  image: '#15803D',
  video: '#7A3FB8',
  audio: '#C2570C',
  pdf: '#C9283A',
  document: '#2958AF',
  other: '#566B80',
};

const DARK_COLORS = {
  ...LIGHT_COLORS,
  header: '#12294D',
  background: '#0D1624',
  surface: '#172438',
  raisedSurface: '#2F4B72',
  text: '#E8EEF6',
  secondaryText: '#9DB0C6',
  heading: '#E8EEF6',
  primary: '#5CC4FF',
  onPrimary: '#06223F',
  link: '#5CC4FF',
  selection: '#1F3B5E',
  editedSurface: '#1A2F4B',
  divider: '#26364D',
  track: '#1F2E45',
  mutedSurface: '#131E2F',
  ringTrack: '#1F3B5E',
  inactiveControl: '#51647E',
  activeControl: '#1AAEFF',
  scrim: '#000000A6',
  toast: '#2A4163',
  info: '#5CC4FF',
  infoSurface: '#1F3B5E',
  success: '#5FD68C',
  successSurface: '#16382C',
  warning: '#FFB47F',
  warningSurface: '#3D2C1E',
  error: '#FF8A93',
  errorSurface: '#3F222E',
  onError: '#3A0710',
  directory: '#5CC4FF',
  image: '#5FD68C',
  video: '#BE9BF0',
  audio: '#FFA264',
  pdf: '#FF8A93',
  document: '#8FB4FF',
  other: '#9DB0C6',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { sm: 8, md: 12, card: 15, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_FORM_WIDTH = 640;
export const MAX_FONT_SCALE = 2;
const DISABLED_OPACITY = 0.45;

export const typography = {
  display: { fontFamily: 'Inter-Bold', fontSize: 40 },
  title: { fontFamily: 'Inter-Bold', fontSize: 26 },
  heading: { fontFamily: 'Inter-Bold', fontSize: 18 },
  subheading: { fontFamily: 'Inter-SemiBold', fontSize: 16 },
  input: { fontFamily: 'Inter-Regular', fontSize: 16 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15 },
  bodyStrong: { fontFamily: 'Inter-Medium', fontSize: 15 },
  label: { fontFamily: 'Inter-Medium', fontSize: 14 },
  labelStrong: { fontFamily: 'Inter-SemiBold', fontSize: 14 },
  cell: {
    fontFamily: 'Inter-Regular',
    fontSize: 14,
    fontVariant: ['tabular-nums'],
  },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13 },
  small: { fontFamily: 'Inter-Regular', fontSize: 12 },
  smallStrong: { fontFamily: 'Inter-SemiBold', fontSize: 12 },
};

export const KIND_ICONS = {
  directory: 'folder',
  image: 'image',
  video: 'movie-open',
  audio: 'music',
  pdf: 'file-pdf-box',
  document: 'file-document',
  other: 'file',
};

export const FORMAT_ICONS = {
  xlsx: 'table-large',
  csv: 'file-delimited-outline',
  sha256: 'pound-box-outline',
};

export const HAS_NATIVE_DRIVER = ['android', 'ios'].includes(Platform.OS);

/** For text inputs whose container shows the focus. */
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 };

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  stack: { gap: spacing.md },
  centeredText: { textAlign: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  form: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    padding: spacing.lg,
  },
});

export function useIsDark() {
  return useColorScheme() === 'dark';
}

export function useColors() {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Returns a hook that gives the style sheet for the current colour scheme. */
export function createStylesHook(createStyles) {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(createStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
