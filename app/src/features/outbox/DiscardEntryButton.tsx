import { useState, type ReactElement } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useSession } from '../../sync/hooks';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';

interface Props {
  entryId: string;
  confirmationTitle: string;
}

export function DiscardEntryButton({ entryId, confirmationTitle }: Props): ReactElement {
  const { outbox } = useSession();
  const { discard } = useStrings(commonStrings);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label={discard} variant="plain" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          title={confirmationTitle}
          confirmLabel={discard}
          isDestructive
          onConfirm={() => outbox.removeEntry(entryId)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
