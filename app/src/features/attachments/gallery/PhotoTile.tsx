import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Column } from '../../../ui/Layout';
import { shortcuts } from '../../../ui/shortcuts';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import type { KnownAttachment } from '../known-attachments';
import { attachmentStrings } from '../strings';
import { usePhotoUri } from '../use-photo-uri';
import { UploadStatus } from './UploadStatus';

/** Three fit across a 360 pt screen. */
const TILE_SIZE = 104;

interface Props {
  photo: KnownAttachment;
  name: string;
  onRemove?: () => void;
}

export function PhotoTile({ photo, name, onRemove }: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const strings = useStrings(attachmentStrings);
  return (
    <Column gap="xxs" style={styles.tile}>
      <Pressable
        role="button"
        aria-label={name}
        aria-keyshortcuts={shortcuts.openImages}
        onPress={() => navigation.navigate('Photo', { attachmentId: photo.id })}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Thumbnail photo={photo} />
      </Pressable>
      <Text variant="label">{name}</Text>
      <UploadStatus attachment={photo} />
      {onRemove && (
        <View style={styles.remove}>
          <IconButton
            label={strings.removeNamed(name)}
            icon={X}
            color="onMedia"
            onPress={onRemove}
          />
        </View>
      )}
    </Column>
  );
}

export function Thumbnail({ photo }: { photo: KnownAttachment }): ReactElement {
  const styles = useStyles();
  const { uri, error } = usePhotoUri(photo, 'thumbnail');
  return (
    <View style={styles.thumbnail}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={error === undefined ? ImageIcon : ImageOff} color="muted" size="lg" />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { width: TILE_SIZE },
  thumbnail: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.pressed,
  },
  pressed: { opacity: 0.7 },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    borderTopRightRadius: radii.md,
    borderBottomLeftRadius: radii.md,
    backgroundColor: colors.scrim,
  },
}));
