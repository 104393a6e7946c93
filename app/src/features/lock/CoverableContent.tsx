import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { ContentCoveredContext } from '../../runtime/visibility';

/**
 * While `isCovered`, neither touch, keyboard nor screen reader reaches `children`. They stay
 * mounted, so typed text is kept and alerts still sound.
 */
export function CoverableContent({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  const isInBackground = useIsInBackground();
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.content, isInBackground && styles.transparent, isCovered && styles.covered]}
    >
      <ContentCoveredContext value={isCovered}>{children}</ContentCoveredContext>
    </View>
  );
}

/** On return from the background, the last frame is shown before the lock can be evaluated. */
function useIsInBackground(): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isInBackground;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  transparent: { opacity: 0 },
  covered: Platform.select<ViewStyle>({
    // On iOS, `display: none` destroys the native views, which would reload each WebView.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
