import { formatLength, formatWindow, viewerRoutes, type KeyImage } from '@tele/contract/viewer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { Image, Pressable, View } from 'react-native';
import { useLanguage, useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRouteQuery } from '../../../sync/route-queries';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { viewerStrings } from '../strings';
import { useViewableSeries } from '../use-viewable-series';

const THUMBNAIL_SIZE = 64;

/** Opens the viewer on the key image. */
export function KeyImageLink({ keyImage }: { keyImage: KeyImage }): ReactElement {
  const { id: keyImageId, attachmentId, frameIndex, window, measurement } = keyImage;
  const styles = useStyles();
  const strings = useStrings(viewerStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const series = useViewableSeries().find((item) => item.attachmentId === attachmentId);
  const uri = useRouteQuery(viewerRoutes.renderKeyImage, { keyImage }).data?.dataUrl;
  const details = [
    formatWindow(window, language),
    measurement && formatLength(measurement, language),
  ];

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Viewer', { attachmentId, keyImageId })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <View aria-hidden style={styles.thumbnail}>
        {series && uri ? (
          <Image source={{ uri }} resizeMode="contain" style={styles.thumbnail} />
        ) : (
          <Icon icon={ScanLine} color="onMedia" size="lg" />
        )}
      </View>
      <Column gap="xxs" isFlexible>
        <Text variant="label" color="accent">
          {strings.keyImage(frameIndex + 1)}
        </Text>
        <Text variant="caption" color="muted">
          {series?.title ?? strings.unavailable}
        </Text>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  link: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pressed: { opacity: 0.7 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.media,
  },
}));
