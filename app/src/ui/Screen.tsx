import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../i18n/common-strings';
import { useStrings } from '../i18n/language';
import { IconButton } from './IconButton';
import { ScrollArea } from './ScrollAnchor';
import { shortcuts } from './shortcuts';
import { Text } from './Text';
import { createStylesHook, useIsDeskWidth } from './theme';
import { sizes, spacing } from './tokens';

interface Props extends PropsWithChildren {
  title: ReactNode;
  onBack?: () => void;
  headerActions?: ReactNode;
  /** Stays in view under the header, such as the patient's identity or a search box. */
  pinned?: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Set when `children` scroll by themselves, as a list does. */
  hasOwnScrolling?: boolean;
}

export function Screen(props: Props): ReactElement {
  const { title, onBack, headerActions, pinned, footer, hasOwnScrolling, children } = props;
  const styles = useStyles();
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isAboveTabBar = !useIsDeskWidth() && isInTabs;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <View style={styles.header}>
          <View style={[styles.column, styles.titleRow]}>
            {onBack && (
              <IconButton
                label={strings.back}
                icon={ArrowLeft}
                shortcut={shortcuts.back}
                onPress={onBack}
              />
            )}
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {headerActions}
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View style={styles.column}>{pinned}</View>
          </ScrollView>
        </View>
        <View style={styles.body}>
          {hasOwnScrolling ? (
            <View style={[styles.column, styles.body]}>{children}</View>
          ) : (
            <ScrollArea style={[styles.column, styles.content]}>{children}</ScrollArea>
          )}
        </View>
        {Boolean(footer) && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.footer}
          >
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  // With large text or an open keyboard, `pinned` scrolls instead of pushing the footer out.
  header: { maxHeight: '60%', borderBottomWidth: 1, borderColor: colors.divider },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.sm },
  body: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.sm, paddingBottom: spacing.lg },
  footer: { flexGrow: 0, borderTopWidth: 1, borderColor: colors.divider },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
