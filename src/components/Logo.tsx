import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import {colors} from '@/theme';

import {HOUSE_PATH, PIN_PATH} from './MapPin';

interface LogoProps {
  size: number;
  isRound?: boolean;
}

export function Logo({size, isRound}: LogoProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 80 80">
        <Rect
          width={80}
          height={80}
          rx={isRound ? 40 : 20}
          fill={colors.codeBackground}
        />
        <G transform="translate(18 13)">
          <Path d={PIN_PATH} fill={colors.codePrefix} />
          <Path d={HOUSE_PATH} fill={colors.codeBackground} />
        </G>
      </Svg>
    </View>
  );
}
