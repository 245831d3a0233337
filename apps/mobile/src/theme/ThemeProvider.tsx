import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { createTypography, type Typography } from './typography';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  typography: Typography;
  /** The app's own text size setting. The system's font scale applies on top of it. */
  textScale: number;
}

function createTheme(isDark: boolean, textScale: number): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return { isDark, colors, typography: createTypography(textScale), textScale };
}

const ThemeContext = createContext(createTheme(false, 1));

interface ThemeProviderProps {
  preference?: ThemePreference;
  textScale?: number;
  children: ReactNode;
}

export function ThemeProvider({
  preference = 'system',
  textScale = 1,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = useMemo(() => createTheme(isDark, textScale), [isDark, textScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook whose style sheet is built once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useTheme());
  };
}
