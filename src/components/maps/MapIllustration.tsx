import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

import {colors} from '@/theme';

const BLOCK_SIZE = 64;
const BLOCK_INDEXES = [-4, -3, -2, -1, 0, 1, 2, 3];

/** Drawn street blocks that fill their parent where no real map is shown. */
export function MapIllustration(): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="-150 -150 300 300"
        preserveAspectRatio="xMidYMid slice">
        <Rect
          x={-150}
          y={-150}
          width={300}
          height={300}
          fill={colors.surface}
        />
        <G transform="rotate(-24)">
          {BLOCK_INDEXES.flatMap(row =>
            BLOCK_INDEXES.map(column => (
              <Rect
                key={`${row},${column}`}
                x={column * BLOCK_SIZE + 4}
                y={row * BLOCK_SIZE + 4}
                width={BLOCK_SIZE - 8}
                height={BLOCK_SIZE - 8}
                rx={6}
                fill={
                  (row * 3 + column + 1) % 7 === 0
                    ? colors.mapPark
                    : colors.mapLand
                }
              />
            )),
          )}
          <Rect
            x={-256}
            y={-9}
            width={512}
            height={18}
            fill={colors.mapMainRoad}
          />
        </G>
      </Svg>
    </View>
  );
}
