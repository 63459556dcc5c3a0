import { View } from 'react-native';
import type { ClassTrack } from '../../types/class';

export function ClassCover({ size }: { track: ClassTrack; size: number }) {
  return <View className="rounded-xl bg-control" style={{ width: size, height: size }} />;
}
