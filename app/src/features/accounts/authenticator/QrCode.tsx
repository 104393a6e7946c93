import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { colorsByScheme } from '../../../ui/tokens';

const SIDE_LENGTH = 220;
const QUIET_ZONE_MODULES = 4;
/** Some scanners read only dark modules on a light ground, so the theme does not apply. */
const colors = colorsByScheme.light;

export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { size, path } = useMemo(() => buildQrPath(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIDE_LENGTH} height={SIDE_LENGTH} viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={colors.text} />
      </Svg>
    </View>
  );
}

function buildQrPath(text: string): { size: number; path: string } {
  const { size, data } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULES });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return { size, path: squares.join('') };
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', backgroundColor: colors.surface },
});
