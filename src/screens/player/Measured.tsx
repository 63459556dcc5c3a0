import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

export interface Room {
  width: number;
  height: number;
}

/** Takes the room that is left, and centres in it something drawn to fit. */
export function Measured({ children }: { children: (room: Room) => ReactNode }) {
  const [room, setRoom] = useState<Room>();
  return (
    <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}>
      <View className="absolute inset-0 items-center justify-center">{room && children(room)}</View>
    </View>
  );
}
