import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** While it is rendered, leaving the screen asks `question` first. */
export function LeaveGuard({ question }: { question: string }): ReactNode {
  const navigation = useNavigation();
  const { discard } = useStrings(commonStrings);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <Dialog
      title={question}
      onDismiss={() => setBlockedAction(undefined)}
      actions={
        <Button
          label={discard}
          variant="danger"
          isFlexible
          onPress={() => navigation.dispatch(blockedAction)}
        />
      }
    />
  );
}
