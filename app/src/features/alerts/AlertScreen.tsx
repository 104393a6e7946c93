import { useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHasDelayElapsed } from '../../runtime/use-has-delay-elapsed';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { ScrollArea } from '../../ui/ScrollAnchor';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

interface Props extends PropsWithChildren {
  icon: IconComponent;
  title: string;
  subtitle: string;
  actions: ReactNode;
}

/** The actions appear where the keyboard was, so a tap that was already under way must miss them. */
const TAP_GUARD_MS = 700;

/** The layout of a screen that interrupts the user. */
export function AlertScreen({ icon, title, subtitle, actions, children }: Props): ReactElement {
  const styles = useStyles();
  const isIgnoringTaps = !useHasDelayElapsed(TAP_GUARD_MS);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="alertdialog" aria-label={title} style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.header}>
        <Row role="alert" gap="lg" style={[styles.column, styles.padded]}>
          <Icon icon={icon} color="onDanger" size="xl" />
          <Column gap="xxs" isFlexible>
            <Text role="heading" variant="display" color="onDanger" maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            <Text color="onDanger" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </Text>
          </Column>
        </Row>
      </SafeAreaView>
      <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.screen}>
        <ScrollArea style={styles.column}>{children}</ScrollArea>
        <Column gap="sm" style={[styles.column, styles.padded]}>
          {actions}
        </Column>
      </SafeAreaView>
      {isIgnoringTaps && <View collapsable={false} style={styles.tapGuard} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { backgroundColor: colors.danger },
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  padded: { padding: spacing.lg },
  tapGuard: { position: 'absolute', inset: 0 },
}));
