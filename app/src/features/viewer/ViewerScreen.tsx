import { useIsFocused } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../runtime/navigation';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { createStylesHook } from '../../ui/theme';
import { useKeyImage } from './key-images/key-images';
import { usePresentationDispatch } from './presentation';
import { viewerStrings } from './strings';
import { useViewableSeries } from './use-viewable-series';

/** The viewer's entry in the navigation history. `ViewerHost` draws over it. */
export function ViewerScreen({ route }: ScreenProps<'Viewer'>): ReactElement {
  const { attachmentId, keyImageId } = route.params;
  const styles = useStyles();
  const strings = useStrings(viewerStrings);
  const navigation = useAppNavigation();
  const dispatch = usePresentationDispatch();
  const series = useViewableSeries().find((item) => item.attachmentId === attachmentId);
  const requestId = series?.requestId ?? null;
  const keyImage = useKeyImage(requestId ?? '', keyImageId);
  const isShown = useIsFocused() && series !== undefined;

  const showViewer = useEffectEvent(() => {
    Keyboard.dismiss();
    dispatch({ type: 'show', target: { requestId, attachmentId, keyImage } });
  });
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    showViewer();
    return () => dispatch({ type: 'hide' });
  }, [dispatch, isShown, requestId, attachmentId, keyImageId]);

  if (series) return <View style={styles.background} />;
  return (
    <Screen title={strings.title} onBack={() => navigation.goBack()}>
      <EmptyState icon={ImageOff} title={strings.unavailable} />
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: { flex: 1, backgroundColor: colors.media },
}));
