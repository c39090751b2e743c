import {useAtomValue} from 'jotai';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {isOfflineAtom} from '@/atoms/connectivity';
import {IconButton} from '@/components/IconButton';
import {OfflineBanner} from '@/components/layout/OfflineBanner';
import {Notice} from '@/components/Notice';
import {type MapViewProps, useServices} from '@/services';
import {colors, radii, sizes, spacing} from '@/theme';

import {MapIllustration} from './MapIllustration';

interface MapPanelProps extends PropsWithChildren {
  map: Omit<MapViewProps, 'insets' | 'onLoadError'>;
  /** The map extends under the status bar, and the panel shows the offline banner. */
  isFullScreen?: boolean;
  /** Floats at the top, above any notice. */
  header?: ReactNode;
  /** Floats at the bottom. Without it, a `MapSheet` must follow the panel. */
  footer?: ReactNode;
  locate?: {isLocating: boolean; onPress: () => void};
}

/** An interactive map with floating controls. `children` are its notices. */
export function MapPanel({
  map,
  isFullScreen,
  header,
  footer,
  locate,
  children,
}: MapPanelProps): ReactElement {
  const {t} = useTranslation();
  const {MapView} = useServices();
  const safeArea = useSafeAreaInsets();
  const isOffline = useAtomValue(isOfflineAtom);
  const [hasFailed, setHasFailed] = useState(false);

  // Loads a failed map again when the connection changes.
  useEffect(() => () => setHasFailed(false), [isOffline]);

  // A sheet that grows with its content shrinks the map, so points are fitted again.
  const [height, setHeight] = useState(0);
  const camera = useMemo(
    () => ('points' in map.camera && height > 0 ? {...map.camera} : map.camera),
    [height, map.camera],
  );

  const paddingTop = isFullScreen ? safeArea.top : 0;
  const insets = {
    top: paddingTop + (header ? sizes.input + spacing.sm : 0),
    bottom: footer ? sizes.button + spacing.gutter : radii.sheet,
  };
  return (
    <View
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      style={[styles.panel, {paddingTop}]}>
      <View style={[styles.map, !footer && styles.underSheet]}>
        {hasFailed ? (
          <MapIllustration />
        ) : (
          <MapView
            {...map}
            camera={camera}
            insets={insets}
            onLoadError={() => setHasFailed(true)}
          />
        )}
      </View>
      {isFullScreen && <OfflineBanner />}
      <View style={styles.top}>
        {header}
        {hasFailed && (
          <Notice
            isFloating
            tone="error"
            icon="cloudAlert"
            message={t('map.loadFailed')}
            action={{
              label: t('actions.retry'),
              onPress: () => setHasFailed(false),
            }}
          />
        )}
        {children}
      </View>
      <View style={styles.bottom}>
        {locate && (
          <View style={styles.locate}>
            <IconButton
              variant="floating"
              icon="locateFixed"
              label={t('actions.myLocation')}
              isLoading={locate.isLocating}
              onPress={locate.onPress}
            />
          </View>
        )}
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  map: {...StyleSheet.absoluteFill, backgroundColor: colors.mapLand},
  underSheet: {bottom: -radii.sheet},
  top: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottom: {
    bottom: spacing.gutter,
    gap: spacing.gutter,
    left: spacing.lg,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: spacing.lg,
  },
  locate: {alignSelf: 'flex-end'},
});
