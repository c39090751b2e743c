import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Card} from '@/components/Card';
import {PlaceSkeleton} from '@/components/PlaceSkeleton';
import {Skeleton} from '@/components/Skeleton';
import {spacing} from '@/theme';

export function ListSkeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('myAddresses.loading')}
      style={styles.list}>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <PlaceSkeleton />
          <Skeleton style={styles.code} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  code: {height: 26, marginLeft: 56, width: 96},
});
