import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { colorsByScheme, sizes, type Colors } from './tokens';

type Scheme = keyof typeof colorsByScheme;

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

/** For the screens that are black in both themes. */
export function DarkThemeProvider({ children }: PropsWithChildren): ReactElement {
  return <SchemeContext value="dark">{children}</SchemeContext>;
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return colorsByScheme[useScheme()];
}

/** Builds a style sheet for each theme, and returns the hook that selects the current one. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

export function useIsDeskWidth(): boolean {
  return useWindowDimensions().width >= sizes.deskBreakpoint;
}
