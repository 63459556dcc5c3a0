import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWideLayout } from '../../hooks/useWideLayout';
import type { ClassSnapshot } from '../../types/class';

const ROOMY_HEIGHT = 700;
const TABLET_HEIGHT = 560;

export type StudioSize = 'tight' | 'phone' | 'tablet';

export function useStudioLayout(): { size: StudioSize; sideBySide: boolean } {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useWideLayout();
  const height = window.height - top - bottom;
  const size = isWide && height >= TABLET_HEIGHT ? 'tablet' : height >= ROOMY_HEIGHT ? 'phone' : 'tight';
  return { size, sideBySide: window.width > window.height };
}

export interface StudioProps {
  snapshot: ClassSnapshot;
  size: StudioSize;
}
