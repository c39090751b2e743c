import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_HEIGHT = 620;

/** True on a small phone or with large text, where artwork yields to content. */
export function useIsCompactScreen(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
