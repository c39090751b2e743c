import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '@/theme';

import {Skeleton} from './Skeleton';

/** Holds the place of a `PlaceSummary`. */
export function PlaceSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton style={styles.icon} />
      <View style={styles.lines}>
        <Skeleton style={styles.title} />
        <Skeleton style={styles.subtitle} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, height: 48},
  icon: {borderRadius: radii.input, height: 44, width: 44},
  lines: {flex: 1, gap: 10},
  title: {height: 20, width: '70%'},
  subtitle: {height: 14, width: '45%'},
});
