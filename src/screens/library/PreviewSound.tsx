import { VideoView } from 'expo-video';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';

/** In a browser, expo-video plays only through a view. */
export function PreviewSound() {
  const { player, trackId } = useStore(useServices().preview.store);
  if (Platform.OS !== 'web' || !player) return null;
  return <VideoView key={trackId} player={player} playsInline style={{ display: 'none' }} />;
}
