import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { colorsByScheme, sizes, toneColors, type Colors } from './tokens';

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

/** Returns a hook for the style sheet of the current theme, which is built on first use. */
export function createStylesHook<
  const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getSheet = memoize((scheme: Scheme) =>
    StyleSheet.create(buildStyles(colorsByScheme[scheme])),
  );
  return function useStyles() {
    return getSheet(useScheme());
  };
}

export const useToneStyles = createStylesHook((colors) =>
  mapValues(toneColors, ({ background }) => ({ backgroundColor: colors[background] })),
);

export function useIsDeskWidth(): boolean {
  return useWindowDimensions().width >= sizes.deskBreakpoint;
}
