import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Footer} from '@/components/layout/Footer';
import {colors, radii, shadows, spacing} from '@/theme';

interface MapSheetProps extends PropsWithChildren {
  /** Stays visible when the content has to scroll. */
  action: ReactNode;
}

/** The sheet below a `MapPanel`. */
export function MapSheet({action, children}: MapSheetProps): ReactElement {
  return (
    <View style={styles.sheet}>
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Footer>{action}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.sheet,
    maxHeight: '62%',
  },
  content: {
    gap: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
  },
});
