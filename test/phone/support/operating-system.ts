import { format } from 'node:util';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Modal, type AppStateStatus } from 'react-native';

const WINDOW = { width: 360, height: 780, scale: 3, fontScale: 1 };
const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const appStateListeners = new Set<(state: AppStateStatus) => void>();

/** Call once in a jest file. It also fails any test in which React or React Native logs a warning. */
export function registerOperatingSystem() {
  const warnings: string[] = [];
  beforeAll(() => {
    // Updates come from a real server, at times that `act` cannot enclose.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    Dimensions.set({ window: WINDOW, screen: WINDOW });
    AppState.currentState = 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    for (const level of ['warn', 'error'] as const) {
      jest.spyOn(console, level).mockImplementation((...args) => warnings.push(format(...args)));
    }
  });
  afterEach(() => expect(warnings.splice(0)).toEqual([]));
}

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
}

export function setWindowWidth(width: number) {
  act(() => Dimensions.set({ window: { ...WINDOW, width } }));
}

/** SafeAreaProvider renders nothing until the native side has reported the insets. */
export function reportSafeArea() {
  const frame = { x: 0, y: 0, width: WINDOW.width, height: WINDOW.height };
  fireEvent(screen.root, 'insetsChange', { nativeEvent: { frame, insets: SAFE_AREA_INSETS } });
}

/** Android sends the press to the top modal's own window if there is one, and else to the app. */
export function pressBackButton() {
  const topModal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  if (topModal) act(() => topModal.props.onRequestClose());
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}
