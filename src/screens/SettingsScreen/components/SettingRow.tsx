import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from '@/components/Icon';
import type {IconName} from '@/components/icons';
import {Touchable} from '@/components/Touchable';
import {Typography} from '@/components/Typography';
import {type ColorName, colors, spacing} from '@/theme';

interface SettingRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  color?: ColorName;
  onPress?: () => void;
}

export function SettingRow({
  icon,
  label,
  color,
  onPress,
  children,
}: SettingRowProps): ReactElement {
  const content = (
    <>
      <Icon name={icon} color={color} size={22} />
      <Typography color={color} style={styles.label}>
        {label}
      </Typography>
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 60,
  },
  label: {flex: 1},
});
