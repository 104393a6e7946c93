import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useIsPreloaded } from '../runtime/visibility';
import { spacing } from './tokens';
import { useFocusedFieldScrolling } from './use-focused-field-scrolling';

type ViewRef = ComponentRef<typeof View>;

const RevealContext = createContext<((view: ViewRef) => void) | undefined>(undefined);

/** A scrolling area that can bring a `ScrollAnchor` inside it into view. */
export function ScrollArea({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewRef>(null);
  const isRevealing = useRef(false);
  const fieldScrollingProps = useFocusedFieldScrolling(scrollView, content);

  // Effects run in tree order, so of the anchors triggered together the topmost calls first.
  const revealView = useCallback((view: ViewRef) => {
    if (isRevealing.current || !content.current) return;
    isRevealing.current = true;
    requestAnimationFrame(() => {
      isRevealing.current = false;
    });
    view.measureLayout(content.current, (_left, top) => {
      scrollView.current?.scrollTo({ y: Math.max(top - spacing.lg, 0) });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      {...fieldScrollingProps}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.growing}
    >
      <View ref={content} collapsable={false} style={[styles.growing, style]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Scrolls into view when `trigger` changes while `isEnabled`. */
export function ScrollAnchor(
  props: PropsWithChildren<{ trigger: number; isEnabled: boolean }>,
): ReactElement {
  const view = useRef<ViewRef>(null);
  const revealView = useContext(RevealContext);
  const isPreloaded = useIsPreloaded();
  const revealIfEnabled = useEffectEvent(() => {
    if (props.isEnabled && view.current) revealView?.(view.current);
  });
  useEffect(() => {
    if (!isPreloaded) revealIfEnabled();
  }, [props.trigger, isPreloaded]);
  return (
    <View ref={view} collapsable={false}>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({ growing: { flexGrow: 1 } });
