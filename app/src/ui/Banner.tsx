import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { useToneStyles } from './theme';
import { spacing, toneColors, type Tone } from './tokens';

interface Props {
  /** Nothing is rendered without it. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => void };
}

const TONE_ICONS: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export function Banner({ message, tone = 'neutral', icon, action }: Props): ReactNode {
  const toneStyles = useToneStyles();
  if (!message) return null;
  const { foreground } = toneColors[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, toneStyles[tone]]}
    >
      <Icon icon={icon ?? TONE_ICONS[tone]} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg },
  message: { flex: 1, paddingVertical: spacing.sm },
});
