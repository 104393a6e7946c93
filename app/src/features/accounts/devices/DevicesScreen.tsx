import { accountRoutes, type SignedInDevice } from '@tele/contract/accounts';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useDateFormats } from '../../../i18n/dates';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { useRouteMutation, useRouteQuery } from '../../../sync/route-queries';
import { Badge } from '../../../ui/Badge';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/Dialog';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Layout';
import { QueryErrorBanner, QueryState } from '../../../ui/QueryState';
import { Screen } from '../../../ui/Screen';
import { Detail, DetailGrid, Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { deviceStrings } from './strings';

export function DevicesScreen(): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(deviceStrings);
  const query = useRouteQuery(accountRoutes.listSignedInDevices, {});
  return (
    <Screen title={strings.title} onBack={() => navigation.goBack()}>
      <Banner message={strings.help} />
      {query.data ? <QueryErrorBanner query={query} /> : <QueryState query={query} />}
      {query.data?.devices.map((device) => (
        <DeviceSection key={device.sessionId} device={device} />
      ))}
    </Screen>
  );
}

function DeviceSection({ device }: { device: SignedInDevice }): ReactElement {
  const mutate = useRouteMutation();
  const strings = useStrings(deviceStrings);
  const { formatDateTime } = useDateFormats();
  const [isConfirming, setIsConfirming] = useState(false);
  const { sessionId } = device;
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
          onConfirm={() => mutate(accountRoutes.revokeDeviceSession, { sessionId })}
          onDismiss={() => setIsConfirming(false)}
        >
          <Text>{strings.revokeHelp}</Text>
        </ConfirmDialog>
      )}
    </Section>
  );
}
