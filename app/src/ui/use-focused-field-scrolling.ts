import { useRef, type ComponentRef, type RefObject } from 'react';
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { spacing } from './tokens';

/**
 * Returns the props that keep the focused field in view when the keyboard shrinks `scrollView`.
 * Android and browsers do so themselves. iOS does not for a multiline field, or above a footer.
 */
export function useFocusedFieldScrolling(
  scrollView: RefObject<ComponentRef<typeof ScrollView> | null>,
  content: RefObject<ComponentRef<typeof View> | null>,
): ScrollViewProps {
  const scrollOffset = useRef(0);
  if (Platform.OS !== 'ios') return {};

  function revealFocusedField(viewportHeight: number): void {
    if (!content.current) return;
    // The callback does not run for a field outside `content`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + spacing.lg - viewportHeight);
        if (scrollOffset.current < minOffset) scrollView.current?.scrollTo({ y: minOffset });
      },
    );
  }

  return {
    // A numeric keypad has no key that closes it.
    keyboardDismissMode: 'on-drag',
    onLayout: ({ nativeEvent }) => revealFocusedField(nativeEvent.layout.height),
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
