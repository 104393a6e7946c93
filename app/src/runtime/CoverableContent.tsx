import { useContext, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ContentCoveredContext } from './visibility';

/** Content under a full-screen overlay. It stays mounted, but out of reach while `isCovered`. */
export function CoverableContent({
  isCovered,
  children,
}: PropsWithChildren<{ isCovered: boolean }>): ReactElement {
  const isParentCovered = useContext(ContentCoveredContext);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);
  // `inert` removes the content from a browser's tab order. React Native ignores it.
  const hidingProps = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <ContentCoveredContext value={isParentCovered || isCovered}>
      <View collapsable={false} style={styles.content} {...hidingProps}>
        {children}
      </View>
    </ContentCoveredContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
