import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useLanguage } from '../i18n/language';
import type { TabDefinition } from '../runtime/feature';
import type { TabParams } from '../runtime/navigation';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { radii, sizes, spacing } from '../ui/tokens';

export type NamedTab = TabDefinition<keyof TabParams> & { name: string };

interface Props extends BottomTabBarProps {
  tabs: NamedTab[];
  isVertical: boolean;
}

/** A bottom bar on a phone, and a narrow rail at desk width. */
export function TabBar({ tabs, isVertical, state, navigation, insets }: Props): ReactElement {
  const styles = useStyles();
  const language = useLanguage();
  const barStyle = isVertical
    ? [styles.rail, { paddingTop: insets.top + spacing.sm }]
    : [styles.bottomBar, { paddingBottom: insets.bottom }];
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {tabs.map(({ name, icon, strings, badge: TabBadge }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={({ pressed }) => [
              styles.tab,
              !isVertical && styles.flexible,
              pressed && styles.pressed,
            ]}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} color={color} size="lg" />
            </View>
            <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {strings[language].title}
            </Text>
            <View style={styles.badge}>{TabBadge && <TabBadge />}</View>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { backgroundColor: colors.surface, borderColor: colors.divider },
  bottomBar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: 2 * sizes.touchTarget, gap: spacing.sm, borderRightWidth: 1 },
  tab: { minHeight: sizes.header, alignItems: 'center', justifyContent: 'center' },
  flexible: { flex: 1 },
  pressed: { backgroundColor: colors.pressed },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxs,
    borderRadius: radii.md,
  },
  selectedIndicator: { backgroundColor: colors.accentSurface },
  badge: { position: 'absolute', top: spacing.xxs, left: '50%', marginLeft: spacing.sm },
}));
