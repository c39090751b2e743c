import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Icon} from '@/components/Icon';
import {Typography} from '@/components/Typography';
import {colors, MAX_CONTROL_FONT_SCALE, spacing} from '@/theme';

const NAME_WIDTH = 88;

interface FactRowProps {
  name: string;
  value: string;
  isPermanent?: boolean;
}

export function FactRow({
  name,
  value,
  isPermanent,
}: FactRowProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const width = NAME_WIDTH * Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  return (
    <View accessible style={styles.row}>
      <Typography
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={[styles.name, {width}]}>
        {name}
      </Typography>
      <Typography
        variant="notice"
        color={value ? 'text' : 'textSecondary'}
        style={styles.value}>
        {value || t('addressDetail.notSet')}
      </Typography>
      {isPermanent && (
        <View
          role="img"
          aria-label={t('addressDetail.permanent')}
          style={styles.lock}>
          <Icon name="lock" color="textSecondary" size={16} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  name: {flexShrink: 0},
  value: {flex: 1},
  lock: {marginTop: 2},
});
