import {
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { kebabCase } from 'es-toolkit/string';
import { useMemo, type ComponentType, type ReactElement } from 'react';
import { useDevice } from '../device/context';
import { useColors, useScheme } from '../ui/theme';
import { CrashBoundary } from './CrashBoundary';
import { features } from './features';
import { TabNavigator } from './TabNavigator';
import { useIsAddressInherited } from './use-is-address-inherited';

const Stack = createNativeStackNavigator();

// AppFeature has already checked each component against the parameters of its screen.
const screens = features.flatMap(
  (feature) => Object.entries(feature.screens ?? {}) as [string, ComponentType][],
);
const tabNames = features.flatMap((feature) => Object.keys(feature.tabs ?? {}));
const wrappers = features.flatMap((feature) => feature.wrapper ?? []);

function buildPaths(screenNames: string[]): Record<string, string> {
  return Object.fromEntries(screenNames.map((name) => [name, kebabCase(name)]));
}

const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: buildPaths(tabNames) },
      ...buildPaths(screens.map(([name]) => name)),
    },
  },
} as LinkingOptions<ParamListBase>;

export function Navigator(): ReactElement {
  const { hasAddressBar } = useDevice();
  const theme = useNavigationTheme();
  // The address can hold the id of the previous user's draft, which a new one must not reuse.
  const initialState = useIsAddressInherited() ? { routes: [{ name: 'Tabs' }] } : undefined;
  const stack = (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere goes back, which would take over the panning of a photo.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children, navigation }) => (
        <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
          {children}
        </CrashBoundary>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      linking={hasAddressBar ? linking : undefined}
      documentTitle={{ enabled: false }}
    >
      {wrappers.reduceRight(
        (children, Wrapper) => (
          <Wrapper>{children}</Wrapper>
        ),
        stack,
      )}
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const colors = useColors();
  const isDark = useScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}
