import { accountRoutes, type SignedInDevice } from '@tele/contract/accounts';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { commonStrings } from '../../../i18n/common-strings';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useAsyncAction } from '../../../runtime/use-async-action';
import { useSession } from '../../../sync/hooks';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { LoadingState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { Detail, DetailGrid, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { deviceStrings } from './strings';

export function DevicesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { api } = useSession();
  const strings = useStrings(deviceStrings);
  const common = useStrings(commonStrings);
  const [devices, setDevices] = useState<SignedInDevice[]>();
  const loading = useAsyncAction(async () => {
    setDevices((await api.callRoute(accountRoutes.listSignedInDevices, {})).devices);
  });
  const loadDevices = useEffectEvent(loading.run);
  useEffect(() => loadDevices(), []);
  return (
    <Screen title={strings.title} onBack={() => navigation.goBack()}>
      <Banner message={strings.help} />
      <Banner
        tone="danger"
        message={loading.errorMessage}
        action={{ label: common.retry, onPress: loading.run }}
      />
      {!devices && loading.isPending && <LoadingState />}
      {devices?.map((device) => (
        <DeviceSection key={device.sessionId} device={device} onRevoked={loading.run} />
      ))}
    </Screen>
  );
}

function DeviceSection({
  device,
  onRevoked,
}: {
  device: SignedInDevice;
  onRevoked: () => void;
}): ReactElement {
  const { api } = useSession();
  const strings = useStrings(deviceStrings);
  const { formatDateTime } = useDateFormats();
  const [isConfirming, setIsConfirming] = useState(false);

  async function revokeDevice(): Promise<void> {
    await api.callRoute(accountRoutes.revokeDeviceSession, { sessionId: device.sessionId });
    onRevoked();
  }

  return (
    <Section>
      <Row gap="md">
        <Icon icon={device.kind === 'phone' ? Smartphone : Monitor} color="accent" size="lg" />
        <Column isFlexible>
          <Text variant="heading">{device.name}</Text>
        </Column>
        {device.isCurrent ? (
          <Badge label={strings.currentDevice} tone="accent" />
        ) : (
          <Button
            label={strings.revoke}
            variant="secondary"
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
      <DetailGrid>
        <Detail label={strings.signedInAt} value={formatDateTime(device.signedInAt)} />
        <Detail label={strings.lastActiveAt} value={formatDateTime(device.lastActiveAt)} />
      </DetailGrid>
      {isConfirming && (
        <ConfirmDialog
          title={strings.revokeTitle(device.name)}
          confirmLabel={strings.revoke}
          isDestructive
          onConfirm={revokeDevice}
          onDismiss={() => setIsConfirming(false)}
        >
          <Text>{strings.revokeHelp}</Text>
        </ConfirmDialog>
      )}
    </Section>
  );
}
