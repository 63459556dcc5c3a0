import { View } from 'react-native';
import { Chips } from '../../components/Chips';
import { SecondsField } from '../../components/SecondsField';
import { Txt } from '../../components/Txt';
import { gapAfter, type Gap } from '../../core/class/timeline';
import { usualGap } from '../../core/playlist/summary';
import { LIMITS } from '../../types/limits';
import type { PlaylistEntry } from '../../types/playlist';
import { MODES } from './TransitionsSection';
import type { PlaylistDraft } from './usePlaylistDraft';

interface EntryTransitionProps {
  editing: PlaylistDraft;
  entry: PlaylistEntry;
  onChange: (changes: Partial<PlaylistEntry>) => void;
}

function modeText(gap: Gap | null): string {
  const { label } = MODES.find(({ value }) => value === (gap?.kind ?? 'continue'))!;
  return gap?.durationMs ? `${label} ${gap.durationMs / 1000} s` : label;
}

export function EntryTransition({ editing: { draft, parent }, entry, onChange }: EntryTransitionProps) {
  const parentEntry = parent?.entries.find(({ id }) => id === entry.parentEntryId);
  const inherited = parentEntry?.transition
    ? `As full class (${modeText(gapAfter(parentEntry, draft))})`
    : `As playlist (${modeText(usualGap(draft))})`;
  return (
    <>
      <View className="gap-2">
        <Txt look="label">After this track</Txt>
        <Chips
          label="After this track"
          options={[{ value: null, label: inherited, fillsLine: true }, ...MODES]}
          value={entry.transition}
          onChange={(transition) => onChange({ transition, breakOverrideSec: null })}
        />
      </View>
      {(entry.transition === 'break' || entry.breakOverrideSec !== null) && (
        <SecondsField
          label="This break"
          range={LIMITS.breakSec}
          value={entry.breakOverrideSec ?? draft.breakSec}
          onChange={(breakOverrideSec) => onChange({ breakOverrideSec })}
        />
      )}
    </>
  );
}
