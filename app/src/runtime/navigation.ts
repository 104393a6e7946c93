import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

// Each feature declares its screens in its `navigation.ts`. Parameters appear in the browser's
// address bar, so they are string ids and never patient data.

export interface TabParams {}

export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
}

// React Navigation requires type aliases, because an interface has no index signature.
export type TabParamList = { [Name in keyof TabParams]: TabParams[Name] };
export type ScreenParamList = { [Name in keyof ScreenParams]: ScreenParams[Name] };

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

export interface TabProps<Name extends keyof TabParams> {
  route: { params: TabParams[Name] };
  navigation: { setParams(params: Partial<TabParams[Name]>): void };
}

export function useAppNavigation(): NativeStackNavigationProp<ScreenParamList> {
  return useNavigation();
}
