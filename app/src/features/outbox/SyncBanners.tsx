import { MINUTE_MS } from '@tele/contract/common';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useDateFormats } from '../../i18n/dates';
import { useStrings } from '../../i18n/language';
import { useAppNavigation } from '../../runtime/navigation';
import { useConnectionStatus, useRow, useServerTime } from '../../sync/hooks';
import { isPendingEntry } from '../../sync/outbox/entry';
import { serverContactTable } from '../../sync/server-clock';
import { SINGLE_ROW_ID } from '../../sync/tables';
import { Banner } from '../../ui/Banner';
import { outboxStrings } from './strings';
import { useUnsentWork } from './use-unsent-work';

export function OfflineBanner(): ReactNode {
  const strings = useStrings(outboxStrings);
  const { formatRecentTime } = useDateFormats();
  const contact = useRow(serverContactTable, SINGLE_ROW_ID);
  const now = useServerTime(MINUTE_MS);
  if (useConnectionStatus() !== 'offline') return null;
  const message = contact
    ? strings.offlineSince(formatRecentTime(contact.serverTime, now))
    : strings.offline;
  return <Banner tone="warning" icon={WifiOff} message={message} />;
}

export function SyncBanners(): ReactElement {
  const navigation = useAppNavigation();
  const strings = useStrings(outboxStrings);
  const entries = useUnsentWork();
  return (
    <>
      <OfflineBanner />
      {entries.length > 0 && (
        <Banner
          tone={entries.every(isPendingEntry) ? 'accent' : 'danger'}
          icon={CloudUpload}
          message={strings.unsentCount(entries.length)}
          action={{ label: strings.show, onPress: () => navigation.navigate('Outbox') }}
        />
      )}
    </>
  );
}

export function UnsentWorkNotice(): ReactNode {
  const strings = useStrings(outboxStrings);
  const unsentCount = useUnsentWork().length;
  if (unsentCount === 0) return null;
  return (
    <Banner
      tone="warning"
      message={`${strings.unsentCount(unsentCount)}. ${strings.signOutWarning}`}
    />
  );
}
