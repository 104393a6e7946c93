import { useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import type { IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';

interface Props {
  texts: { label: string; help: string };
  /** The name of the record that the action changes. */
  subject: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A button that explains its action in a dialog before running it. */
export function ConfirmedButton({ texts, subject, icon, ...dialogProps }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={texts.label} icon={icon} variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmDialog
          {...dialogProps}
          title={subject}
          confirmLabel={texts.label}
          onDismiss={() => setIsOpen(false)}
        >
          <Text>{texts.help}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
