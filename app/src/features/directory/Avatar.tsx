import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { radii, sizes } from '../../ui/tokens';

const TITLE_PREFIX = /^(dre?|pre?|prof)\.?\s+/i;

/** The initials of `displayName`, or the sign of a group without one. */
export function Avatar({ displayName }: { displayName?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      {displayName === undefined ? (
        <Icon icon={Users} color="accent" />
      ) : (
        <Text variant="strong" color="accent" allowFontScaling={false}>
          {getInitials(displayName)}
        </Text>
      )}
    </View>
  );
}

function getInitials(displayName: string): string {
  const words = displayName.replace(TITLE_PREFIX, '').split(/\s+/);
  return words
    .filter((_word, index) => index === 0 || index === words.length - 1)
    .map(([initial]) => initial?.toUpperCase())
    .join('');
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
}));
