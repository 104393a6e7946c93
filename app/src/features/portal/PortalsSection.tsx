import { portalRoutes } from '@tele/contract/portal';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStrings } from '../../i18n/language';
import { useRouteQuery } from '../../sync/route-queries';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryErrorBanner, QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import type { AdminSectionProps } from '../admin/sections';
import { PortalKeys } from './PortalKeys';
import { PortalNameDialog } from './PortalNameDialog';
import { portalStrings } from './strings';

export function PortalsSection({ onBack }: AdminSectionProps): ReactElement {
  const strings = useStrings(portalStrings);
  const query = useRouteQuery(portalRoutes.listPortals, {});
  const [isCreating, setIsCreating] = useState(false);
  const portals = query.data?.portals;
  return (
    <Screen
      title={strings.title}
      onBack={onBack}
      pinned={portals && <QueryErrorBanner query={query} />}
      footer={<Button label={strings.newPortal} icon={Plus} onPress={() => setIsCreating(true)} />}
    >
      {!portals && <QueryState query={query} />}
      {portals?.length === 0 && (
        <EmptyState icon={KeyRound} title={strings.empty} description={strings.emptyHelp} />
      )}
      {portals?.map((portal) => (
        <PortalKeys key={portal.id} portal={portal} />
      ))}
      {isCreating && <PortalNameDialog onDismiss={() => setIsCreating(false)} />}
    </Screen>
  );
}
