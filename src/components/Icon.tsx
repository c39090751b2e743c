import type {ReactElement} from 'react';
import {View} from 'react-native';

import {type ColorName, colors} from '@/theme';

import {type IconName, ICONS} from './icons';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({
  name,
  color = 'text',
  size = 20,
}: IconProps): ReactElement {
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
