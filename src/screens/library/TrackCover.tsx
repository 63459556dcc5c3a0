import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Txt } from '../../components/Txt';
import { useServices } from '../../hooks/useServices';
import type { Track } from '../../types/track';

function initialsOf(title: string): string {
  const words = title.match(/\p{L}[\p{L}\p{M}'’]*/gu) ?? [title.trim()];
  return words
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
}

function useFileUri(path: string | null): string | null {
  const { library } = useServices();
  const [found, setFound] = useState<{ path: string; uri: string }>();
  useEffect(() => {
    if (!path) return;
    let wanted = true;
    library.uriOf(path).then(
      (uri) => wanted && setFound({ path, uri }),
      // The initials stand in for a picture that has gone.
      () => undefined,
    );
    return () => void (wanted = false);
  }, [library, path]);
  return found?.path === path ? found.uri : null;
}

export function TrackCover({ track, title, size }: { track: Track | null; title: string; size: number }) {
  const uri = useFileUri(track?.coverUri ?? null);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden bg-raised"
      style={{ width: size, height: size, borderRadius: size > 80 ? 12 : 8 }}
    >
      <Txt
        look="custom"
        color="muted"
        className="font-black"
        allowFontScaling={false}
        style={{ fontSize: size * 0.34 }}
      >
        {initialsOf(title)}
      </Txt>
      {!!uri && <Image source={{ uri }} alt="" cachePolicy="memory" style={StyleSheet.absoluteFill} />}
    </View>
  );
}
