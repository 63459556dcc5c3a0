import { useWindowDimensions } from 'react-native';
import { layout } from '../theme';

export const useWideLayout = (): boolean => useWindowDimensions().width >= layout.wide;
