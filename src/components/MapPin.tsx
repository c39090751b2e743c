import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import type {MapPinAppearance} from '@/services';
import {colors, radii, spacing, typography} from '@/theme';

export const PIN_PATH =
  'M22 2C11 2 3 10.3 3 20.6 3 34 22 53 22 53s19-19 19-32.4C41 10.3 33 2 22 2z';
export const HOUSE_PATH = 'M22 11.5l-9 7.5v9.5h6.2v-6h5.6v6H31V19z';

interface MapPinProps extends MapPinAppearance {
  isSmall?: boolean;
}

/** The tip of the pin is at the bottom centre of this view. */
export function MapPin({isMuted, hint, isSmall}: MapPinProps): ReactElement {
  const scale = isSmall ? 0.75 : 1;
  return (
    <View collapsable={false} style={styles.container}>
      {hint && (
        <View style={styles.hint}>
          <Text allowFontScaling={false} style={styles.hintText}>
            {hint}
          </Text>
        </View>
      )}
      <Svg width={44 * scale} height={55 * scale} viewBox="0 0 44 55">
        <Path
          d={PIN_PATH}
          fill={isMuted ? colors.textSecondary : colors.primary}
          stroke={colors.surface}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Path d={HOUSE_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignItems: 'center', gap: spacing.lg},
  hint: {
    backgroundColor: colors.text,
    borderRadius: radii.badge,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  hintText: {...typography.caption, color: colors.surface},
});
