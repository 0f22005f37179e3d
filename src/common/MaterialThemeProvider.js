import {
  darkTheme,
  defaultTheme,
  ThemeProvider,
} from '@react-native-material/core';
import { useMemo } from 'react';
import { radius, typography, useColors, useIsDark } from './theme';

const FIELD_SHAPE = {
  borderTopStartRadius: radius.card,
  borderTopEndRadius: radius.card,
  borderBottomStartRadius: radius.card,
  borderBottomEndRadius: radius.card,
};

/** Passes the app's theme to the Material components. */
export function MaterialThemeProvider({ children }) {
  const baseTheme = useIsDark() ? darkTheme : defaultTheme;
  const colors = useColors();
  const theme = useMemo(
    () => ({
      ...baseTheme,
      palette: {
        ...baseTheme.palette,
        primary: { main: colors.link, on: colors.onPrimary },
        background: { main: colors.background, on: colors.text },
        surface: { main: colors.surface, on: colors.text },
        error: { main: colors.error, on: colors.onError },
      },
      shapes: { ...baseTheme.shapes, medium: FIELD_SHAPE },
      typography: { ...baseTheme.typography, subtitle1: typography.input },
    }),
    [baseTheme, colors],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
