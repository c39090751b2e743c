import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, shadows, sizes, spacing} from '@/theme';

interface SearchBarProps extends PropsWithChildren {
  /** Without a border colour, the bar floats over the map. */
  borderColor?: 'primary' | 'error';
}

/** The pill that holds the search controls on Map, Search and Search result. */
export function SearchBar({
  borderColor,
  children,
}: SearchBarProps): ReactElement {
  return (
    <View
      style={[
        styles.bar,
        borderColor ? {borderColor: colors[borderColor]} : styles.floating,
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.round,
    borderWidth: 2,
    flexDirection: 'row',
    height: sizes.input,
    paddingHorizontal: spacing.xs,
  },
  floating: {borderColor: colors.surface, boxShadow: shadows.floating},
});
