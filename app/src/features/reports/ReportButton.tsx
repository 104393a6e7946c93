import { hasReport, reportRoutes, type ReportFormat } from '@tele/contract/reports';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useDevice } from '../../device/context';
import { commonStrings } from '../../i18n/common-strings';
import { useLanguage, useStrings } from '../../i18n/language';
import { useAsyncAction } from '../../runtime/use-async-action';
import { useSession } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog, DialogList } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import type { CaseData } from '../requests/case/use-case';
import { reportStrings } from './strings';

export function ReportButton({ record }: CaseData): ReactNode {
  const strings = useStrings(reportStrings);
  const [isOpen, setIsOpen] = useState(false);
  if (!record || !hasReport(record)) return null;
  return (
    <>
      <Button
        label={strings.report}
        icon={FileText}
        variant="secondary"
        isFlexible
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ReportDialog requestId={record.id} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

function ReportDialog({
  requestId,
  onDismiss,
}: {
  requestId: string;
  onDismiss: () => void;
}): ReactElement {
  const { api } = useSession();
  const { fileSharing, network } = useDevice();
  const language = useLanguage();
  const strings = useStrings(reportStrings);
  const { loading } = useStrings(commonStrings);
  const opening = useAsyncAction(async (format: ReportFormat) => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const options = { requestId, format, language, timeZone };
    const { url } = await api.callRoute(reportRoutes.signReportUrl, options);
    await fileSharing.openFile(network.serverUrl + url);
    onDismiss();
  });
  return (
    <Dialog title={strings.report} onDismiss={onDismiss}>
      <Text color="muted">{strings.help}</Text>
      <DialogList>
        <ListRow {...strings.formats.pdf} icon={FileText} onPress={() => opening.run('pdf')} />
        <ListRow {...strings.formats.fhir} icon={FileCode} onPress={() => opening.run('fhir')} />
      </DialogList>
      {opening.isPending && <Banner message={loading} />}
      <Banner tone="danger" message={opening.errorMessage} />
    </Dialog>
  );
}
