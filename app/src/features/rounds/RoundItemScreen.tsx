import { MAX_ROUND_NOTE_LENGTH } from '@tele/contract/rounds';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { v4 as generateUuid } from 'uuid';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useErrorCodeFormatter } from '../../runtime/labels';
import { useAppNavigation, type ScreenProps } from '../../runtime/navigation';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useAutosave } from '../../runtime/use-autosave';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { AttachmentList } from '../attachments/gallery/AttachmentList';
import { useExpertGroups } from '../directory/expert-groups';
import { OfflineBanner } from '../outbox/SyncBanners';
import { PatientBand } from '../patients/PatientBand';
import { createDraftFromItem } from './draft-from-item';
import { discardRoundItem, saveRoundItem } from './round-items';
import { TimeLeftBadge } from './RoundExpiry';
import { RoundPatientForm } from './RoundPatientForm';
import { roundStrings } from './strings';
import { useRoundItems, type ListedRoundItem } from './use-round-items';

export function RoundItemScreen({ route }: ScreenProps<'RoundItem'>): ReactElement {
  const { itemId } = route.params;
  const item = useRoundItems().find(({ id }) => id === itemId);
  return item ? (
    <RoundItemEditor key={itemId} item={item} />
  ) : (
    <RoundPatientForm key={itemId} itemId={itemId} />
  );
}

function RoundItemEditor({ item }: { item: ListedRoundItem }): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const groups = useExpertGroups();
  const strings = { ...useStrings(commonStrings), ...useStrings(roundStrings) };
  const formatErrorCode = useErrorCodeFormatter();
  const [note, setNote] = useState(item.note);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const autosave = useAutosave(note, (text) => saveRoundItem(session, { ...item, note: text }));
  const conversion = useAsyncAction(async () => {
    const draftId = await createDraftFromItem(session, { ...item, note }, groups);
    navigation.replace('NewRequest', { draftId });
  });
  const storageError = autosave.hasFailed ? formatErrorCode('notSaved') : undefined;

  return (
    <Screen
      title={strings.title}
      onBack={() => navigation.goBack()}
      headerActions={
        <IconButton
          label={strings.discardItem}
          icon={Trash}
          onPress={() => setIsConfirmingDiscard(true)}
        />
      }
      pinned={
        <>
          <PatientBand patient={item.patient} />
          <OfflineBanner />
        </>
      }
      footer={
        <>
          <Banner tone="danger" message={conversion.errorMessage ?? storageError} />
          <Row canWrap>
            <Button
              label={strings.createRequest}
              variant="secondary"
              isFlexible
              onPress={conversion.run}
            />
            <Button
              label={strings.nextPatient}
              isFlexible
              onPress={() => navigation.replace('RoundItem', { itemId: generateUuid() })}
            />
          </Row>
        </>
      }
    >
      <Section
        title={strings.photoCount(item.attachments.length)}
        action={<TimeLeftBadge remainingMs={item.remainingMs} />}
      >
        <AttachmentList attachments={item.attachments} />
        <Button
          label={strings.takePhotos}
          icon={Camera}
          variant="secondary"
          onPress={() => navigation.navigate('RoundCamera', { itemId: item.id })}
        />
      </Section>
      <Section>
        <TextField
          label={strings.note}
          isOptional
          multiline
          value={note}
          onChangeText={(text) => setNote(text.slice(0, MAX_ROUND_NOTE_LENGTH))}
        />
      </Section>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={strings.discardTitle}
          confirmLabel={strings.discard}
          isDestructive
          onDismiss={() => setIsConfirmingDiscard(false)}
          onConfirm={async () => {
            await autosave.finishWith(() => discardRoundItem(session, item.id, 'user'));
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
