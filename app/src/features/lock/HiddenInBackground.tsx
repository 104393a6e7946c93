import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

/** On return from the background, the last frame is shown before the lock can be evaluated. */
export function HiddenInBackground({ children }: PropsWithChildren): ReactElement {
  const [isInBackground, setIsInBackground] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsInBackground(state === 'background'),
    );
    return () => subscription.remove();
  }, []);
  return (
    <View collapsable={false} style={[styles.content, isInBackground && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
