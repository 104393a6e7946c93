import { useIsFocused } from '@react-navigation/native';
import { adminRoutes, type ManagedEstablishment } from '@tele/contract/admin';
import type { ArchiveFault } from '@tele/contract/archive';
import Link from 'lucide-react-native/icons/link';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { useRouteMutation } from '../../../sync/route-queries';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Detail, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { ConfirmedButton } from '../ConfirmedButton';
import { archiveLinkStrings } from './strings';

export function ArchiveLinkSection({
  establishment,
}: {
  establishment: ManagedEstablishment;
}): ReactElement {
  const { id: establishmentId, name, archiveUrl } = establishment;
  const navigation = useAppNavigation();
  const strings = useStrings(archiveLinkStrings);
  const mutate = useRouteMutation();
  // Unmounting the test discards its result, which the link's form makes obsolete.
  const isFocused = useIsFocused();
  return (
    <Section title={strings.title}>
      {!archiveUrl && <Text color="muted">{strings.notLinked}</Text>}
      <Detail label={strings.url} value={archiveUrl} />
      {archiveUrl !== null && isFocused && <ConnectionTest establishmentId={establishmentId} />}
      <Button
        label={archiveUrl ? strings.change : strings.link}
        icon={Link}
        variant="secondary"
        onPress={() => navigation.navigate('AdminArchiveForm', { establishmentId })}
      />
      {archiveUrl !== null && (
        <ConfirmedButton
          texts={strings.removal}
          subject={name}
          icon={Unlink}
          isDestructive
          onConfirm={() => mutate(adminRoutes.unlinkArchive, { establishmentId })}
        />
      )}
    </Section>
  );
}

function ConnectionTest({ establishmentId }: { establishmentId: string }): ReactElement {
  const { api } = useSession();
  const strings = useStrings(archiveLinkStrings);
  const [result, setResult] = useState<'ok' | ArchiveFault>();
  const test = useAsyncAction(async () => {
    setResult(undefined);
    const response = await api.callRoute(adminRoutes.testArchiveLink, { establishmentId });
    setResult(response.result);
  });
  return (
    <>
      <Banner tone="danger" message={test.errorMessage} />
      <Banner
        tone={result === 'ok' ? 'success' : 'danger'}
        message={result && strings.results[result]}
      />
      <Button label={strings.test} icon={PlugZap} isPending={test.isPending} onPress={test.run} />
    </>
  );
}
