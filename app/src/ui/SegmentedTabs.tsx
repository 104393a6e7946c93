import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { CountBadge } from './Badge';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { sizes, spacing } from './tokens';

interface Props<Value extends string> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <Pressable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={({ pressed }) => [
            styles.tab,
            tab.value === value && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <Text variant="strong" color={tab.value === value ? 'accent' : 'muted'}>
            {tab.label}
          </Text>
          <CountBadge count={tab.count ?? 0} />
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    borderBottomWidth: 3,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  pressed: { backgroundColor: colors.pressed },
}));
