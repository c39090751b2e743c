import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Typography} from '@/components/Typography';
import {colors, MAX_CONTROL_FONT_SCALE, radii, spacing} from '@/theme';

import {AppBar} from './AppBar';

const STEPS = [1, 2, 3] as const;

interface StepBarProps {
  title: string;
  step: (typeof STEPS)[number];
}

/** The app bar of address creation, with its progress. */
export function StepBar({title, step}: StepBarProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View>
      <AppBar title={title}>
        <Typography
          variant="notice"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {t('steps.progress', {step, stepCount: STEPS.length})}
        </Typography>
      </AppBar>
      <View style={styles.track}>
        {STEPS.map(segment => (
          <View
            key={segment}
            style={[styles.segment, segment <= step && styles.reached]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  segment: {
    backgroundColor: colors.outline,
    borderRadius: radii.round,
    flex: 1,
    height: 4,
  },
  reached: {backgroundColor: colors.primary},
});
