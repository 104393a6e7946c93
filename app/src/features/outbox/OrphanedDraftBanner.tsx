import { useState, type ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { useHasSynced } from '../../sync/hooks';
import { Banner } from '../../ui/Banner';
import { ConfirmDialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { outboxStrings } from './strings';

interface Props {
  kind: 'reply' | 'message';
  text: string;
  onDiscard: () => Promise<void>;
}

/** A draft whose case or conversation is not in the cache. Its text can be copied or discarded. */
export function OrphanedDraftBanner({ kind, text, onDiscard }: Props): ReactNode {
  const strings = useStrings(outboxStrings);
  const { discard } = useStrings(commonStrings);
  const [isOpen, setIsOpen] = useState(false);
  if (!useHasSynced()) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={strings.orphanedDrafts[kind]}
        action={{ label: strings.show, onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <ConfirmDialog
          title={strings.unsentText}
          confirmLabel={discard}
          dismissLabel={strings.keep}
          isDestructive
          onConfirm={onDiscard}
          onDismiss={() => setIsOpen(false)}
        >
          <Text selectable>{text}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
