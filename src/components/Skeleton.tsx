import {type ReactElement, useEffect, useState} from 'react';
import {
  Animated,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {colors, radii} from '@/theme';

const PULSE_DURATION_MS = 800;

/** A pulsing block in the place of content that is loading. */
export function Skeleton({style}: {style: StyleProp<ViewStyle>}): ReactElement {
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const pulse = Animated.loop(
      Animated.sequence(
        [0.45, 1].map(toValue =>
          Animated.timing(opacity, {
            toValue,
            duration: PULSE_DURATION_MS,
            useNativeDriver: true,
          }),
        ),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View style={[styles.block, style, {opacity}]} />;
}

const styles = StyleSheet.create({
  block: {backgroundColor: colors.divider, borderRadius: radii.badge},
});
