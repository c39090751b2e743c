import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing} from '@/theme';

import {Icon} from './Icon';
import type {IconName} from './icons';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

const PALETTES = {
  primary: {fill: 'primary', border: 'primary', content: 'surface'},
  tonal: {
    fill: 'primaryContainer',
    border: 'primaryContainer',
    content: 'primary',
  },
  outlined: {fill: 'surface', border: 'outline', content: 'text'},
  destructive: {fill: 'error', border: 'error', content: 'surface'},
  disabled: {fill: 'divider', border: 'divider', content: 'disabled'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Exclude<keyof typeof PALETTES, 'disabled'>;
  icon?: IconName;
  /** Artwork in place of `icon`. */
  leading?: ReactNode;
  isCompact?: boolean;
  /** Gives a button that does not fill its row a generous width. */
  isWide?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  leading,
  isCompact,
  isWide,
  isDisabled,
  isLoading,
}: ButtonProps): ReactElement {
  const {fill, border, content} =
    PALETTES[isDisabled && !isLoading ? 'disabled' : variant];
  const artwork = icon ? <Icon name={icon} color={content} /> : leading;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isWide && styles.wide,
        {backgroundColor: colors[fill], borderColor: colors[border]},
      ]}>
      {isLoading ? <Spinner color={content} /> : artwork}
      <Typography
        variant={isCompact ? 'label' : 'button'}
        color={content}
        isCentered
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
  },
  wide: {minWidth: 200},
  compact: {
    borderRadius: radii.input,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
});
