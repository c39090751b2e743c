import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '@/theme';

interface FooterProps extends PropsWithChildren {
  hasDivider?: boolean;
}

/** Keeps a screen's actions above the home indicator and the keyboard. */
export function Footer({hasDivider, children}: FooterProps): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.footer,
        hasDivider && styles.divider,
        {paddingBottom: bottom + spacing.md},
      ]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  divider: {borderTopColor: colors.divider, borderTopWidth: 1},
});
