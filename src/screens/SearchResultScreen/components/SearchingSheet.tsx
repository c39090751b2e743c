import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '@/components/Button';
import {MapSheet} from '@/components/maps/MapSheet';
import {PlaceSkeleton} from '@/components/PlaceSkeleton';
import {Skeleton} from '@/components/Skeleton';
import {radii, sizes} from '@/theme';

export function SearchingSheet(): ReactElement {
  const {t} = useTranslation();
  return (
    <MapSheet
      action={
        <Button
          isLoading
          variant="tonal"
          label={t('searchResult.searching')}
          onPress={() => undefined}
        />
      }>
      <PlaceSkeleton />
      <Skeleton style={styles.code} />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  code: {borderRadius: radii.button, height: sizes.button, width: 160},
});
