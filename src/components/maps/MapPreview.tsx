import {useAtomValue} from 'jotai';
import {type ReactElement, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {isOfflineAtom} from '@/atoms/connectivity';
import {Badge} from '@/components/Badge';
import {MapPin} from '@/components/MapPin';
import type {Coordinates} from '@/domain/coordinates';
import {ZOOM_LEVELS} from '@/domain/zoom';
import {useServices} from '@/services';
import {spacing} from '@/theme';

import {MapIllustration} from './MapIllustration';

/** Lowers the pin's tip so that the whole pin looks centred. */
const INSETS = {top: 44, bottom: 0};

interface MapPreviewProps {
  position: Coordinates;
  style: StyleProp<ViewStyle>;
}

/** A still map of one pin, or a drawing when the map cannot load. */
export function MapPreview({
  position: {lat, lng},
  style,
}: MapPreviewProps): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const isOffline = useAtomValue(isOfflineAtom);
  const [hasFailed, setHasFailed] = useState(false);
  const camera = useMemo(
    () => ({center: {lat, lng}, zoom: ZOOM_LEVELS.building}),
    [lat, lng],
  );

  useEffect(() => () => setHasFailed(false), [isOffline]);

  if (isOffline || hasFailed) {
    return (
      <View style={[styles.frame, styles.fallback, style]}>
        <MapIllustration />
        <MapPin />
        <Badge
          tone="neutral"
          icon={isOffline ? 'wifiOff' : 'cloudAlert'}
          label={t(isOffline ? 'map.offline' : 'map.previewFailed')}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <MapView
        isStatic
        camera={camera}
        insets={INSETS}
        pin={{position: camera.center}}
        onLoadError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  fallback: {alignItems: 'center', gap: spacing.sm, justifyContent: 'center'},
});
