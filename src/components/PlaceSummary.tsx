import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {PlaceType} from '@/api/generated/schema';
import {spacing} from '@/theme';

import {IconDisc} from './IconDisc';
import {PLACE_TYPE_ICONS} from './placeTypeIcons';
import {Typography} from './Typography';

interface PlaceSummaryProps extends PropsWithChildren {
  placeType: PlaceType;
  title: string;
  subtitle: string;
  titleVariant?: 'bodyStrong' | 'title';
  titleLineCount?: number;
}

/** A place's icon beside its title, subtitle and `children`. */
export function PlaceSummary({
  placeType,
  title,
  subtitle,
  titleVariant = 'bodyStrong',
  titleLineCount,
  children,
}: PlaceSummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <IconDisc icon={PLACE_TYPE_ICONS[placeType]} tone="info" isTile />
      <View style={styles.text}>
        <Typography variant={titleVariant} numberOfLines={titleLineCount}>
          {title}
        </Typography>
        <Typography variant="secondary" color="textSecondary">
          {subtitle}
        </Typography>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexShrink: 1, gap: spacing.md},
  text: {flex: 1},
});
