import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { useAsyncAction } from '../runtime/use-async-action';
import { useHasDelayElapsed } from '../runtime/use-has-delay-elapsed';
import { ContentCoveredContext } from '../runtime/visibility';
import { Banner } from './Banner';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { createStylesHook, useIsDeskWidth } from './theme';
import { radii, sizes, spacing } from './tokens';

/** iOS ignores a modal presented while another is closing, as when a dialog replaces a menu. */
const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 50 : 0;

interface DialogProps extends PropsWithChildren {
  title: string;
  onDismiss: () => void;
  dismissLabel?: string;
  actions?: ReactNode;
}

/** Open while it is rendered: at the bottom on a phone, and centred at desk width. */
export function Dialog({
  title,
  onDismiss,
  dismissLabel,
  actions,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const isDeskWidth = useIsDeskWidth();
  // A modal is its own native window, which would stay above the lock screen.
  const isCovered = useContext(ContentCoveredContext);
  const canPresent = useHasDelayElapsed(MODAL_DISMISSAL_MS);
  return (
    <Modal
      transparent
      visible={canPresent && !isCovered}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isDeskWidth && styles.centered]}
      >
        <View
          style={[
            styles.dialog,
            { marginTop: insets.top, marginBottom: insets.bottom + spacing.sm },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <Row canWrap style={styles.actions}>
            <Button
              label={dismissLabel ?? strings.cancel}
              variant="secondary"
              isFlexible
              onPress={onDismiss}
            />
            {actions}
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Rows that span the dialog, so that their content lines up with its title. */
export function DialogList({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return <View style={styles.list}>{children}</View>;
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  /** The dialog closes when it resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { confirmLabel, onConfirm, isDestructive, isConfirmDisabled, children, ...dialogProps } =
    props;
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    dialogProps.onDismiss();
  });
  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      isFlexible
      isDisabled={isConfirmDisabled}
      isPending={confirmation.isPending}
      onPress={confirmation.run}
    />
  );
  return (
    <Dialog {...dialogProps} actions={confirmButton}>
      {children}
      <Banner tone="danger" message={confirmation.errorMessage} />
    </Dialog>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialogWidth,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  list: { marginHorizontal: -spacing.lg, borderTopWidth: 1, borderColor: colors.divider },
  actions: { padding: spacing.lg, paddingTop: spacing.sm },
}));
