import { memo, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { usePrompts } from '../../hooks/usePrompts';
import { useNames } from '../../hooks/useSong';
import type { Track } from '../../types/track';
import { PickRow } from './PickRow';
import { TrackRow } from './TrackRow';
import { useTrackActions } from './useTrackActions';

interface LibraryRowProps {
  track: Track;
  fact: string;
  isSelecting: boolean;
  tick: number | undefined;
  onToggle: (trackIds: string[]) => void;
  onEdit: (trackId: string) => void;
}

export const LibraryRow = memo(function LibraryRow({
  track,
  fact,
  isSelecting,
  tick,
  onToggle,
  onEdit,
}: LibraryRowProps) {
  const { menu } = usePrompts();
  const { remove, relink, bpmChoices } = useTrackActions();
  // An id, because the list hands this row to other tracks as it scrolls.
  const [relinking, setRelinking] = useState<string | null>(null);
  const { id, missing, damaged, cutShort } = track;
  const { title } = useNames(track);

  async function startRelink() {
    setRelinking(id);
    await relink(track);
    setRelinking(null);
  }

  const openMenu = () =>
    menu(title, [
      { label: 'Edit title, artist and BPM', icon: 'pencil-outline', run: () => onEdit(id) },
      ...bpmChoices(track),
      ...(damaged || cutShort ? [{ label: 'Relink', icon: 'link-variant' as const, run: startRelink }] : []),
      { label: 'Select', icon: 'checkbox-marked-circle-outline', run: () => onToggle([id]) },
      { label: 'Delete track', icon: 'trash-can-outline', danger: true, run: () => remove([track]) },
    ]);

  if (isSelecting) {
    return <PickRow track={track} fact={fact} tick={tick} onPress={() => onToggle([id])} />;
  }
  return (
    <TrackRow track={track} fact={fact}>
      <View className="-ml-3 flex-row items-center">
        {missing && (
          <Button
            kind="plain"
            label="Relink"
            name={`Relink ${title}`}
            busy={relinking === id}
            onPress={startRelink}
            className="-mr-3"
          />
        )}
        <IconButton
          label={`Options for ${title}`}
          icon="dots-vertical"
          color="muted"
          size={44}
          onPress={openMenu}
        />
      </View>
    </TrackRow>
  );
});
