import { useWindowDimensions } from 'react-native';
import { layout } from '../theme';

/** Large text narrows any phone. */
export function useNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < layout.narrow;
}
