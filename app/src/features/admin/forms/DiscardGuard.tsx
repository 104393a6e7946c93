import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useStrings } from '../../../i18n/language';
import { useAppNavigation } from '../../../runtime/navigation';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { adminStrings } from '../strings';

/** While `isEnabled`, asks before the user leaves the screen. */
export function DiscardGuard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const strings = useStrings(adminStrings);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      title={strings.discardTitle}
      dismissLabel={strings.keepEditing}
      onDismiss={() => setBlockedAction(undefined)}
      actions={
        <Button
          label={strings.discard}
          variant="danger"
          isFlexible
          onPress={() => navigation.dispatch(blockedAction)}
        />
      }
    />
  );
}
