import { useEffect, useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/language';
import { Badge } from '../../ui/Badge';
import { spacing } from '../../ui/tokens';
import { viewerStrings } from './strings';

/** The page's controls on a phone. Leaving room for them keeps the picture where its slice will be. */
const PAGE_CONTROLS_HEIGHT = 160;

/** A small picture of the first slice, shown while the page and its decoder are loading. */
export function Poster({ pendingUrl }: { pendingUrl: Promise<string | undefined> }): ReactNode {
  const strings = useStrings(viewerStrings);
  const [uri, setUri] = useState<string>();
  useEffect(() => void pendingUrl.then(setUri), [pendingUrl]);
  if (uri === undefined) return null;
  return (
    <View testID="viewer-poster" style={styles.poster}>
      <Image
        source={{ uri }}
        resizeMode="contain"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
      />
      <Badge tone="warning" label={strings.preview} />
    </View>
  );
}

const styles = StyleSheet.create({
  poster: {
    position: 'absolute',
    inset: 0,
    marginBottom: PAGE_CONTROLS_HEIGHT,
    paddingBottom: spacing.md,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
