import {
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ContentCoveredContext } from '../runtime/visibility';

/**
 * Draws `overlay`, when there is one, over the whole of `children`. They stay mounted, so typed
 * text and scroll positions survive, but touch, focus and screen readers cannot reach them.
 */
export function Cover({
  overlay,
  children,
}: PropsWithChildren<{ overlay: ReactNode }>): ReactElement {
  const hasOverlay = Boolean(overlay);
  const isCoveredByParent = useContext(ContentCoveredContext);
  useEffect(() => {
    if (hasOverlay && !isCoveredByParent) Keyboard.dismiss();
  }, [hasOverlay, isCoveredByParent]);

  // `inert` exists only in the browser, where it removes the content from the tab order.
  const hidingProps = { 'aria-hidden': hasOverlay, inert: hasOverlay };
  return (
    <View style={styles.filling}>
      <View
        {...hidingProps}
        collapsable={false}
        style={[styles.filling, hasOverlay && styles.covered]}
      >
        <ContentCoveredContext value={hasOverlay || isCoveredByParent}>
          {children}
        </ContentCoveredContext>
      </View>
      {hasOverlay && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
