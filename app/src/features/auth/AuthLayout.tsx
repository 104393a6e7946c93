import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/language';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';

interface Props extends PropsWithChildren {
  title: string;
  description: string;
}

/** The frame of every screen that is shown before the user is let in. */
export function AuthLayout({ title, description, children }: Props): ReactElement {
  const styles = useStyles();
  const { appName } = useStrings(commonStrings);
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Column gap="lg" style={styles.form}>
            <Row gap="md">
              <View style={styles.logo}>
                <Icon icon={MessageSquarePlus} color="onAccent" size="lg" />
              </View>
              <Text variant="title" color="accent">
                {appName}
              </Text>
            </Row>
            <Column gap="xs">
              <Text role="heading" variant="display">
                {title}
              </Text>
              <Text color="muted">{description}</Text>
            </Column>
            {children}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  form: { width: '100%', maxWidth: sizes.listPaneWidth },
  logo: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.accent },
}));
