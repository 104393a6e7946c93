import {
  MAX_KEYS_PER_PORTAL,
  portalRoutes,
  type ManagedPortal,
  type PortalKey,
} from '@tele/contract/portal';
import Ban from 'lucide-react-native/icons/ban';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useRouteMutation } from '../../sync/route-queries';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { ConfirmedButton } from '../admin/ConfirmedButton';
import { PortalNameDialog } from './PortalNameDialog';
import { portalStrings } from './strings';

export function PortalKeys({ portal }: { portal: ManagedPortal }): ReactElement {
  const strings = useStrings(portalStrings);
  const mutate = useRouteMutation();
  const [isRenaming, setIsRenaming] = useState(false);
  // The server returns a key once, so it lasts only as long as this screen.
  const [secretsByKeyId, setSecretsByKeyId] = useState<Partial<Record<string, string>>>({});

  async function createKey(): Promise<void> {
    const { keyId, key } = await mutate(portalRoutes.createPortalKey, { portalId: portal.id });
    setSecretsByKeyId((secrets) => ({ ...secrets, [keyId]: key }));
  }

  const renameButton = (
    <IconButton
      label={strings.rename(portal.name)}
      icon={Pencil}
      onPress={() => setIsRenaming(true)}
    />
  );
  return (
    <Section title={portal.name} action={renameButton}>
      {portal.keys.length === 0 && <Text color="muted">{strings.noKey}</Text>}
      {portal.keys.map((portalKey) => (
        <KeyRow key={portalKey.id} portalKey={portalKey} secret={secretsByKeyId[portalKey.id]} />
      ))}
      {portal.keys.length < MAX_KEYS_PER_PORTAL && (
        <Row>
          <ConfirmedButton
            texts={strings.creation}
            subject={portal.name}
            icon={KeyRound}
            onConfirm={createKey}
          />
        </Row>
      )}
      {isRenaming && <PortalNameDialog portal={portal} onDismiss={() => setIsRenaming(false)} />}
    </Section>
  );
}

function KeyRow({ portalKey, secret }: { portalKey: PortalKey; secret?: string }): ReactElement {
  const { id: keyId, suffix, createdAt, lastUsedAt } = portalKey;
  const strings = useStrings(portalStrings);
  const { formatDateTime } = useDateFormats();
  const mutate = useRouteMutation();
  return (
    <>
      <Row>
        <Column gap="xxs" isFlexible>
          <Text variant="strong">{strings.key(suffix)}</Text>
          <Text variant="caption" color="muted">
            {strings.created(formatDateTime(createdAt))}
          </Text>
          <Text variant="caption" color="muted">
            {lastUsedAt ? strings.lastUsed(formatDateTime(lastUsedAt)) : strings.neverUsed}
          </Text>
        </Column>
        <ConfirmedButton
          texts={strings.revocation}
          subject={strings.key(suffix)}
          icon={Ban}
          isDestructive
          onConfirm={() => mutate(portalRoutes.revokePortalKey, { keyId })}
        />
      </Row>
      {secret !== undefined && (
        <>
          <Banner tone="warning" message={strings.copyKey} />
          <Text style={styles.secret}>{secret}</Text>
        </>
      )}
    </>
  );
}

/** One click selects the whole key, so that no part of it is left out of a copy. */
const styles = StyleSheet.create({ secret: { userSelect: 'all' } });
