import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Detail, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import type { AdminSectionProps } from '../sections';
import { StaffReportList } from './StaffReportList';
import { staffImportStrings } from './strings';
import { useStaffImport } from './use-staff-import';

export function StaffImportSection({ onBack }: AdminSectionProps): ReactElement {
  const strings = useStrings(staffImportStrings);
  const { file, chooseFile, importFile } = useStaffImport();
  const choice = useAsyncAction(chooseFile);
  const footer = (
    <>
      <Banner tone="danger" message={choice.errorMessage} />
      {file?.status === 'ready' && <ImportButton onImport={() => importFile(file)} />}
      <Button
        label={file ? strings.chooseAnotherFile : strings.chooseFile}
        icon={FileUp}
        variant={file ? 'secondary' : 'primary'}
        isPending={choice.isPending}
        onPress={choice.run}
      />
    </>
  );
  return (
    <Screen title={strings.title} onBack={onBack} footer={footer} hasOwnScrolling={Boolean(file)}>
      {file ? <StaffReportList file={file} /> : <Instructions />}
    </Screen>
  );
}

function ImportButton({ onImport }: { onImport: () => Promise<void> }): ReactElement {
  const strings = useStrings(staffImportStrings);
  const importing = useAsyncAction(onImport);
  return (
    <>
      <Banner tone="danger" message={importing.errorMessage} />
      <Button label={strings.confirm} isPending={importing.isPending} onPress={importing.run} />
    </>
  );
}

function Instructions(): ReactElement {
  const strings = useStrings(staffImportStrings);
  return (
    <Section>
      <Text>{strings.intro}</Text>
      <Detail label={strings.requiredColumns} value={strings.requiredColumnsHelp} />
      <Detail label={strings.optionalColumns} value={strings.optionalColumnsHelp} />
      <Detail label={strings.existingAccounts} value={strings.existingAccountsHelp} />
    </Section>
  );
}
