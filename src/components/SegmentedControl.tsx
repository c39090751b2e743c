import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {colors, MAX_CONTROL_FONT_SCALE, radii, sizes, spacing} from '@/theme';

import {Typography} from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            borderless
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.face, isSelected && styles.selected]}>
              <Typography
                variant="bodyStrong"
                color={isSelected ? 'text' : 'textStrong'}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                numberOfLines={1}>
                {option.label}
              </Typography>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.divider,
    borderRadius: radii.button,
    flexDirection: 'row',
  },
  segment: {
    borderRadius: radii.button,
    flex: 1,
    height: sizes.touchTarget,
    padding: spacing.xs,
  },
  face: {
    alignItems: 'center',
    borderRadius: radii.button - spacing.xs,
    flex: 1,
    justifyContent: 'center',
  },
  selected: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
  },
});
