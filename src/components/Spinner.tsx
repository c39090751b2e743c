import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';

import {type ColorName, colors} from '@/theme';

/** Decorative: the text or control beside it names what is in progress. */
export function Spinner({
  color = 'primary',
}: {
  color?: ColorName;
}): ReactElement {
  return (
    <View aria-hidden>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
