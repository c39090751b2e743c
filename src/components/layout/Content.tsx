import type {PropsWithChildren, ReactElement} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {spacing} from '@/theme';

import {RevealFieldContext, useFieldScrolling} from './useFieldScrolling';

interface ContentProps extends PropsWithChildren {
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The scrolling body of a screen, inside the gutters. */
export function Content({
  isCentered,
  style,
  children,
}: ContentProps): ReactElement {
  const {revealField, contentRef, scrollProps} = useFieldScrolling();
  return (
    <ScrollView
      {...scrollProps}
      tabIndex={0}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled">
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.grow,
          styles.content,
          isCentered && styles.centered,
          style,
        ]}>
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  content: {
    gap: spacing.lg,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
  },
  centered: {justifyContent: 'center'},
});
