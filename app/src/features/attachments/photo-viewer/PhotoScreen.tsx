import { isAttachmentOfPatient } from '@tele/contract/attachments';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Columns2 from 'lucide-react-native/icons/columns-2';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Layout';
import { shortcuts } from '../../../ui/shortcuts';
import { Text } from '../../../ui/Text';
import { createStylesHook, DarkThemeProvider } from '../../../ui/theme';
import { sizes, spacing } from '../../../ui/tokens';
import { PatientBand } from '../../patients/PatientBand';
import { useCase } from '../../requests/case/use-case';
import { filterByKind, type KnownAttachment } from '../known-attachments';
import { UnavailableScreen } from '../UnavailableScreen';
import { useKnownAttachments } from '../use-attachments';
import { PhotoPane } from './PhotoPane';
import { photoViewerStrings } from './strings';

export function PhotoScreen({ route }: ScreenProps<'Photo'>): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const strings = { ...useStrings(commonStrings), ...useStrings(photoViewerStrings) };
  const { width, height } = useWindowDimensions();
  const [isComparing, setIsComparing] = useState(false);
  const allPhotos = filterByKind(useKnownAttachments(), 'photo');
  const photo = allPhotos.find(({ id }) => id === route.params.attachmentId);
  const request = useCase(photo?.requestId ?? '')?.request;
  if (!photo) return <UnavailableScreen title={strings.title} />;

  // A draft can hold photos of several identities, and the band must be true of each one shown.
  const photos = allPhotos
    .filter((other) => getContainerId(other) === getContainerId(photo))
    .filter((other) => request || isAttachmentOfPatient(other, photo.sourcePatient));
  const index = photos.indexOf(photo);
  return (
    <DarkThemeProvider>
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.screen}>
        <Row style={styles.header}>
          <IconButton
            label={strings.back}
            icon={ArrowLeft}
            shortcut={shortcuts.back}
            onPress={() => navigation.goBack()}
          />
          <Text role="heading" variant="title" style={styles.title}>
            {strings.title}
          </Text>
          {photos.length > 1 && (
            <Button
              label={isComparing ? strings.single : strings.sideBySide}
              icon={isComparing ? ImageIcon : Columns2}
              variant="plain"
              onPress={() => setIsComparing(!isComparing)}
            />
          )}
        </Row>
        <PatientBand patient={request?.patient ?? photo.sourcePatient} />
        <View key={photo.id} style={[styles.panes, width > height && styles.landscape]}>
          <PhotoPane photos={photos} initialIndex={index} />
          {isComparing && <PhotoPane photos={photos} initialIndex={(index + 1) % photos.length} />}
        </View>
      </SafeAreaView>
    </DarkThemeProvider>
  );
}

function getContainerId({ id, requestId, roundItemId }: KnownAttachment): string {
  return requestId ?? roundItemId ?? id;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.media },
  header: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  title: { flex: 1 },
  panes: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  landscape: { flexDirection: 'row' },
}));
