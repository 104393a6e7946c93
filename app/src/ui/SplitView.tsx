import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook, useIsDeskWidth } from './theme';
import { sizes } from './tokens';

/** `list` and `detail` side by side at desk width, and only `list` below it. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  const isDeskWidth = useIsDeskWidth();
  return (
    <View style={styles.container}>
      <View style={isDeskWidth ? styles.listPane : styles.flexiblePane}>{list}</View>
      {isDeskWidth && <View style={styles.flexiblePane}>{detail}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: sizes.listPaneWidth, borderRightWidth: 1, borderColor: colors.divider },
  flexiblePane: { flex: 1 },
}));
