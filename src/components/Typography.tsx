import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {type ColorName, colors, typography} from '@/theme';

interface TypographyProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  return (
    <Text
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: colors[color]},
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Wraps inside a row instead of overflowing it.
  text: {flexShrink: 1},
  centered: {textAlign: 'center'},
});
