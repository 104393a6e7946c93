import { mapValues } from 'es-toolkit/object';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { createStylesHook } from './theme';
import { typography, type ColorName } from './tokens';

/** Android's largest size, and what WCAG asks for. iOS's 3.6 would leave no room for content. */
export const MAX_FONT_SCALE = 2;

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: Props): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        colorStyles[color],
        style,
      ]}
    />
  );
}

const useColorStyles = createStylesHook((colors) => mapValues(colors, (color) => ({ color })));

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
