import type { RequestStatus } from '@tele/contract/requests';
import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Inbox from 'lucide-react-native/icons/inbox';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { Badge } from '../../ui/Badge';
import type { IconComponent } from '../../ui/Icon';
import type { Tone } from '../../ui/tokens';
import { isAwaitingOpinion } from './list/request-summary';
import { requestStrings } from './strings';

const STATUS_APPEARANCE: Record<RequestStatus, { icon: IconComponent; tone: Tone }> = {
  draft: { icon: Pencil, tone: 'neutral' },
  queued: { icon: Clock, tone: 'warning' },
  sent: { icon: Send, tone: 'accent' },
  received: { icon: Eye, tone: 'accent' },
  inProgress: { icon: MessagesSquare, tone: 'accent' },
  answered: { icon: CircleCheck, tone: 'success' },
  closed: { icon: Archive, tone: 'neutral' },
  cancelled: { icon: Ban, tone: 'neutral' },
};

/** Its parent must be a wrapping `Row`. */
export function RequestBadges({
  status,
  isUrgent,
  isForExpert,
}: {
  status: RequestStatus;
  isUrgent: boolean;
  isForExpert: boolean;
}): ReactElement {
  const strings = useStrings(requestStrings);
  return (
    <>
      {isUrgent && (
        <Badge
          label={strings.urgencies.urgent}
          icon={Siren}
          tone={isAwaitingOpinion(status) ? 'danger' : 'neutral'}
        />
      )}
      {isForExpert && status === 'sent' ? (
        <Badge label={strings.newStatus} icon={Inbox} tone="accent" />
      ) : (
        <Badge label={strings.statuses[status]} {...STATUS_APPEARANCE[status]} />
      )}
    </>
  );
}
