import { leaveOut, moveTrack, setExtra, swapMusic, treatAsMix } from '../../core/release/draft/corrections';
import { titleOf } from '../../core/release/draft/finish';
import type { DraftTrack, ReleaseDraft } from '../../core/release/draft/types';
import { usePrompts } from '../../hooks/usePrompts';
import { lengthText } from '../../utils/time';

export function useTrackMenu(draft: ReleaseDraft, onChange: (draft: ReleaseDraft) => void) {
  const { menu } = usePrompts();

  return (track: DraftTrack) => {
    const { audio, extra } = track;
    const index = draft.tracks.indexOf(track);
    const files = draft.tracks.flatMap((other) =>
      other !== track && other.audio
        ? {
            label: `${other.audio.fileName} · ${lengthText(other.audio.durationMs)}`,
            run: () => onChange(swapMusic(draft, track, other)),
          }
        : [],
    );
    const choices: (Parameters<typeof menu>[1][number] | false)[] = [
      files.length > 0 &&
        (track.lines.length > 0 || !audio) && {
          label: 'Choose its music',
          icon: 'swap-horizontal',
          run: () => menu(`Music for ${titleOf(track)}`, files),
        },
      index > 0 && { label: 'Move up', icon: 'arrow-up', run: () => onChange(moveTrack(draft, track, -1)) },
      index < draft.tracks.length - 1 && {
        label: 'Move down',
        icon: 'arrow-down',
        run: () => onChange(moveTrack(draft, track, 1)),
      },
      {
        label: extra ? 'Put in the full class' : 'Keep out of the full class',
        icon: extra ? 'playlist-plus' : 'playlist-minus',
        run: () => onChange(setExtra(draft, track, !extra)),
      },
      !!audio?.file && {
        label: 'Split into tracks',
        icon: 'content-cut',
        run: () => onChange(treatAsMix(draft, audio)),
      },
      draft.tracks.length > 1 && {
        label: 'Remove from the release',
        icon: 'close',
        danger: true,
        run: () => onChange(leaveOut(draft, track)),
      },
    ];
    return menu(
      titleOf(track),
      choices.filter((choice) => choice !== false),
    );
  };
}
