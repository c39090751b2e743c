import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Typography} from '@/components/Typography';
import {MAX_CONTROL_FONT_SCALE, spacing} from '@/theme';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
}

/** `children` sit at the trailing edge. */
export function TabHeader({title, children}: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Typography
        role="heading"
        variant="headline"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'space-between',
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
  },
});
