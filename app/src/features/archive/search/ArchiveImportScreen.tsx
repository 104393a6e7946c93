import { findIdentityMismatches, type Patient } from '@tele/contract/patients';
import { xorBy } from 'es-toolkit/array';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation, type ScreenProps } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import { UnavailableScreen } from '../../attachments/UnavailableScreen';
import { useAttachmentPatient } from '../../attachments/use-attachment-patient';
import { PatientBand } from '../../patients/PatientBand';
import { useProfile } from '../../profile/use-profile';
import { archiveStrings } from '../strings';
import { attachSeries, type SeriesChoice } from './attach-series';
import { SearchForm, type ArchiveQuery } from './SearchForm';
import { StudyList } from './StudyList';

export function ArchiveImportScreen({ route }: ScreenProps<'ArchiveImport'>): ReactElement {
  const { requestId } = route.params;
  const navigation = useAppNavigation();
  const strings = useStrings(archiveStrings);
  const { archiveLinked } = useProfile().establishment;
  const patient = useAttachmentPatient(requestId);
  if (!archiveLinked) {
    return (
      <Screen title={strings.archiveImport} onBack={() => navigation.goBack()}>
        <EmptyState icon={Unlink} title={strings.notLinked} description={strings.notLinkedHelp} />
      </Screen>
    );
  }
  if (!patient) return <UnavailableScreen title={strings.archiveImport} />;
  return <SeriesChooser key={requestId} requestId={requestId} patient={patient} />;
}

function SeriesChooser({
  requestId,
  patient,
}: {
  requestId: string;
  patient: Patient;
}): ReactElement {
  const session = useSession();
  const navigation = useAppNavigation();
  const strings = useStrings(archiveStrings);
  const [query, setQuery] = useState<ArchiveQuery>({
    field: 'PatientID',
    text: patient.localId ?? '',
  });
  // Repeating a search remounts the list, so that it shows a scan that has since arrived.
  const [searchCount, setSearchCount] = useState(0);
  const [checkedSeries, setCheckedSeries] = useState<SeriesChoice[]>([]);
  // The patient can be corrected while this screen is open.
  const choices = checkedSeries.filter(
    ({ study }) => findIdentityMismatches(study.identity, patient).length === 0,
  );
  const attaching = useAsyncAction(async () => {
    await attachSeries(session, { requestId, patientId: patient.id }, choices);
    navigation.goBack();
  });

  function startSearch(nextQuery: ArchiveQuery): void {
    setQuery(nextQuery);
    setSearchCount(searchCount + 1);
    setCheckedSeries([]);
  }

  return (
    <Screen
      title={strings.archiveImport}
      onBack={() => navigation.goBack()}
      pinned={<PatientBand patient={patient} />}
      footer={
        <>
          <Banner tone="danger" message={attaching.errorMessage} />
          <Button
            label={strings.attach(choices.length)}
            isDisabled={choices.length === 0}
            isPending={attaching.isPending}
            onPress={attaching.run}
          />
        </>
      }
    >
      <SearchForm initialQuery={query} onSearch={startSearch} />
      {query.text !== '' && (
        <StudyList
          key={searchCount}
          query={query}
          requestId={requestId}
          patient={patient}
          choices={choices}
          onToggle={(choice) =>
            setCheckedSeries(xorBy(choices, [choice], ({ seriesUid }) => seriesUid))
          }
        />
      )}
    </Screen>
  );
}
