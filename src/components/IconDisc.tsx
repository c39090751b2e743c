import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '@/theme';

import {Icon} from './Icon';
import type {IconName} from './icons';
import {type Tone, TONES} from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  /** A rounded square, for rows and cards. */
  isTile?: boolean;
}

export function IconDisc({
  icon,
  tone = 'neutral',
  isTile,
}: IconDiscProps): ReactElement {
  const {content, fill} = TONES[tone];
  return (
    <View
      style={[
        styles.disc,
        isTile && styles.tile,
        {backgroundColor: colors[fill]},
      ]}>
      <Icon name={icon} color={content} size={isTile ? 22 : 28} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    borderRadius: radii.round,
    height: 64,
    justifyContent: 'center',
    width: 64,
  },
  tile: {borderRadius: radii.input, height: 44, width: 44},
});
