import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '@/theme';

import {Icon} from './Icon';
import type {IconName} from './icons';
import {type Tone, TONES} from './tones';
import {Typography} from './Typography';

interface BadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function Badge({tone, icon, label}: BadgeProps): ReactElement {
  const {content, fill} = TONES[tone];
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} color={content} size={14} />
      <Typography variant="caption" color={content}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.badge,
    flexDirection: 'row',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
