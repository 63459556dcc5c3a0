import { useWindowDimensions } from 'react-native';
import { layout } from '../theme';

/** False on a phone that lies on its side. */
export const useIsTall = (): boolean => useWindowDimensions().height >= layout.tall;
