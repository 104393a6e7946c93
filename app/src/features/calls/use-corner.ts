import { useMemo, useState } from 'react';
import {
  Dimensions,
  PanResponder,
  type GestureResponderHandlers,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../ui/tokens';

export interface Corner {
  style: ViewStyle;
  isDragging: boolean;
  dragHandlers: GestureResponderHandlers;
  /** Moves clockwise, for users who cannot drag. */
  moveToNext: () => void;
}

/** Keeps the header, the patient's identity and the main actions in view. */
const VERTICAL_MARGIN = 2 * sizes.header + spacing.lg;
const DRAG_THRESHOLD = spacing.sm;
const NO_DRAG = { dx: 0, dy: 0 };

/** Positions a view in the corner of the window to which the user has dragged it. */
export function useCorner(): Corner {
  const insets = useSafeAreaInsets();
  const [{ isTop, isLeft }, setCorner] = useState({ isTop: true, isLeft: false });
  const [drag, setDrag] = useState(NO_DRAG);
  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
          Math.hypot(dx, dy) > DRAG_THRESHOLD,
        onPanResponderMove: (_event, { dx, dy }) => setDrag({ dx, dy }),
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => setDrag(NO_DRAG),
        onPanResponderRelease(_event, { moveX, moveY }) {
          const { width, height } = Dimensions.get('window');
          setCorner({ isTop: moveY < height / 2, isLeft: moveX < width / 2 });
          setDrag(NO_DRAG);
        },
      }),
    [],
  );
  return {
    style: {
      ...(isTop
        ? { top: insets.top + VERTICAL_MARGIN }
        : { bottom: insets.bottom + VERTICAL_MARGIN }),
      ...(isLeft ? { left: insets.left + spacing.sm } : { right: insets.right + spacing.sm }),
      transform: [{ translateX: drag.dx }, { translateY: drag.dy }],
    },
    isDragging: drag !== NO_DRAG,
    dragHandlers: panResponder.panHandlers,
    moveToNext: () => setCorner({ isTop: isLeft, isLeft: !isTop }),
  };
}
