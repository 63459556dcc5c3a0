import { memo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { colors } from '../../theme';
import type { Track } from '../../types/track';
import { TrackRow } from './TrackRow';
import { useTrackActions } from './useTrackActions';

export const LibraryRow = memo(function LibraryRow({ track }: { track: Track }) {
  const { remove, relink } = useTrackActions();
  // An id, because the list hands this row to other tracks as it scrolls.
  const [relinking, setRelinking] = useState<string | null>(null);

  async function startRelink() {
    setRelinking(track.id);
    await relink(track);
    setRelinking(null);
  }

  return (
    <TrackRow track={track}>
      <View className="-ml-2 flex-row items-center">
        {relinking === track.id ? (
          <ActivityIndicator aria-label="Relinking" color={colors.accent} style={{ width: 44 }} />
        ) : (
          track.missing && (
            <IconButton
              label={`Relink ${track.title}`}
              icon="link-variant"
              color="accent"
              size={44}
              onPress={startRelink}
            />
          )
        )}
        <IconButton
          label={`Delete ${track.title}`}
          icon="trash-can-outline"
          color="muted"
          size={44}
          onPress={() => remove([track])}
        />
      </View>
    </TrackRow>
  );
});
