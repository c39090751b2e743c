import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {type ColorName, MAX_CONTROL_FONT_SCALE, sizes, spacing} from '@/theme';

import {Icon} from './Icon';
import type {IconName} from './icons';
import {Touchable} from './Touchable';
import {Typography} from './Typography';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'primary',
  isDisabled,
  style,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? 'disabled' : color;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, style]}>
      {icon && <Icon name={icon} color={contentColor} size={16} />}
      <Typography
        variant="label"
        color={contentColor}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
