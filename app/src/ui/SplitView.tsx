import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { useIsOnScreen } from '../runtime/visibility';
import { createStylesHook, useIsDeskWidth } from './theme';
import { sizes } from './tokens';

interface Props {
  list: ReactNode;
  detail: ReactNode;
  /** Set it while `detail` shows a record, which then stays open when the window narrows. */
  onCloseDetail?: () => void;
}

/** `list` and `detail` side by side at desk width, and only one of them below it. */
export function SplitView({ list, detail, onCloseDetail }: Props): ReactElement {
  const styles = useStyles();
  const isDeskWidth = useIsDeskWidth();
  const isListHidden = !isDeskWidth && onCloseDetail !== undefined;
  return (
    <View style={styles.container}>
      <View
        style={[isDeskWidth ? styles.listPane : styles.flexiblePane, isListHidden && styles.hidden]}
      >
        {list}
      </View>
      {(isDeskWidth || isListHidden) && <View style={styles.flexiblePane}>{detail}</View>}
      {isListHidden && Platform.OS === 'android' && <BackButtonListener onPress={onCloseDetail} />}
    </View>
  );
}

function BackButtonListener({ onPress }: { onPress: () => void }): null {
  const isOnScreen = useIsOnScreen();
  const handlePress = useEffectEvent(() => {
    if (isOnScreen) onPress();
    return isOnScreen;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
  return null;
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { width: sizes.listPaneWidth, borderRightWidth: 1, borderColor: colors.divider },
  flexiblePane: { flex: 1 },
  hidden: { display: 'none' },
}));
