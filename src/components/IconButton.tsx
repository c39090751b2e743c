import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {type ColorName, colors, radii, shadows, sizes} from '@/theme';

import {Icon} from './Icon';
import type {IconName} from './icons';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tonal' | 'floating';
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'plain' ? 'text' : 'primary',
  isDisabled,
  isLoading,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'tonal' && (isDisabled ? styles.disabled : styles.tonal),
        variant === 'floating' && styles.floating,
      ]}>
      {isLoading ? (
        <Spinner />
      ) : (
        <Icon name={icon} color={isDisabled ? 'disabled' : color} size={22} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  tonal: {backgroundColor: colors.primaryContainer},
  disabled: {backgroundColor: colors.divider},
  floating: {backgroundColor: colors.surface, boxShadow: shadows.floating},
});
