import {
  useContext,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { ContentCoveredContext } from '../runtime/visibility';

interface Props extends PropsWithChildren {
  overlay?: ReactNode;
  /** Set it when the caller draws the overlay itself, to keep that overlay mounted. */
  isCovered?: boolean;
}

/**
 * Draws `overlay`, when there is one, over the whole of `children`. They stay mounted, so typed
 * text survives, but touch, focus and screen readers cannot reach them.
 */
export function Cover({ overlay, isCovered = Boolean(overlay), children }: Props): ReactElement {
  const isCoveredByParent = useContext(ContentCoveredContext);
  // `inert` exists only in the browser, where it removes the content from the tab order.
  const hidingProps = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View style={styles.filling}>
      <View
        {...hidingProps}
        collapsable={false}
        style={[styles.filling, isCovered && styles.covered]}
      >
        <ContentCoveredContext value={isCovered || isCoveredByParent}>
          {children}
        </ContentCoveredContext>
      </View>
      {isCovered && !isCoveredByParent && <KeyboardDismissal />}
      {Boolean(overlay) && Platform.OS === 'android' && <BackButtonBlock />}
      {Boolean(overlay) && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
    </View>
  );
}

/** Rendered before the overlay, so that it runs before a field of the overlay takes the focus. */
function KeyboardDismissal(): null {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return null;
}

/** Android's back button would otherwise close the screens under the overlay. */
function BackButtonBlock(): null {
  useLayoutEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  covered: {
    opacity: 0,
    pointerEvents: 'none',
    // Android's hardware keyboard focuses transparent views. On iOS, `display` would unmount them.
    ...Platform.select<object>({ android: { display: 'none' }, web: { visibility: 'hidden' } }),
  },
});
