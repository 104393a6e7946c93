import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, DarkThemeProvider, useIsDeskWidth } from '../../ui/theme';
import { radii, sizes } from '../../ui/tokens';
import type { Corner } from './use-corner';

interface Props extends PropsWithChildren {
  label: string;
  /** Without it, the window fills the screen. */
  corner?: Corner;
}

export function CallWindow({ label, corner, children }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDeskWidth = useIsDeskWidth();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const layout = corner
    ? [
        styles.compact,
        isDeskWidth && styles.deskCompact,
        corner.isDragging && styles.dragged,
        corner.style,
      ]
    : [StyleSheet.absoluteFill, safeArea];
  return (
    <View
      role="dialog"
      aria-label={label}
      style={[styles.window, layout]}
      {...corner?.dragHandlers}
    >
      {!corner && <StatusBar barStyle="light-content" />}
      <DarkThemeProvider>{children}</DarkThemeProvider>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  window: { overflow: 'hidden', userSelect: 'none', backgroundColor: colors.media },
  compact: {
    position: 'absolute',
    width: 3.25 * sizes.touchTarget,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
  },
  // Otherwise a browser clicks the button on which the drag began.
  dragged: { pointerEvents: 'box-only' },
  deskCompact: { width: 6 * sizes.touchTarget },
}));
