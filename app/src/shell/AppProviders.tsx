import type { Language } from '@tele/contract/common';
import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceProvider } from '../device/context';
import type { Device } from '../device/device';
import { LanguageProvider } from '../i18n/language';
import { FeaturesProvider } from '../runtime/feature';
import { createStylesHook, ThemeProvider, useScheme } from '../ui/theme';
import { features } from './features';

export interface AppProvidersProps {
  device: Device;
  onLanguageChange?: (language: Language) => void;
}

export function AppProviders(props: PropsWithChildren<AppProvidersProps>): ReactElement {
  return (
    <DeviceProvider value={props.device}>
      <FeaturesProvider value={features}>
        <LanguageProvider onChange={props.onLanguageChange}>
          <ThemeProvider>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppBackground>{props.children}</AppBackground>
            </SafeAreaProvider>
          </ThemeProvider>
        </LanguageProvider>
      </FeaturesProvider>
    </DeviceProvider>
  );
}

function AppBackground({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  return (
    <View role="main" style={styles.background}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.background },
}));
