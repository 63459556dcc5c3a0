import { useState } from 'react';
import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { FieldError } from '../../components/Field';
import { NumberInput } from '../../components/NumberInput';
import { SwitchRow } from '../../components/Row';
import { Panel } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { playedPart } from '../../core/class/songTime';
import { intervalsProblem, intervalsText, misfitText } from '../../core/cues/intervals';
import type { Intervals, Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import { numberIn } from '../../utils/numbers';
import { msIn, placeText } from '../../utils/time';

const TABATA: Intervals = { workSec: 20, restSec: 10, rounds: 8, startMs: 0 };

const SECONDS = { read: (text: string) => msIn(text.replace(/s\s*$/, '')) / 1000, write: String };
const FIELDS = [
  { field: 'workSec', label: 'Work', unit: 'seconds', format: SECONDS },
  { field: 'restSec', label: 'Rest', unit: 'seconds', format: SECONDS },
  { field: 'rounds', label: 'Rounds', unit: 'of work', format: { read: numberIn, write: String } },
  { field: 'startMs', label: 'From', unit: 'in the song', format: { read: msIn, write: placeText } },
] as const;

interface IntervalsFieldsProps {
  entry: ResolvedEntry;
  playlist: Playlist;
  onChange: (changes: Pick<PlaylistEntry, 'intervals'>) => void;
}

function Numbers({ entry, playlist, intervals, onChange }: IntervalsFieldsProps & { intervals: Intervals }) {
  const problem = intervalsProblem(intervals);
  const misfit = problem ? null : misfitText(playedPart(entry, playlist), intervals);
  return (
    <View className="gap-3 p-3">
      <View className="flex-row flex-wrap gap-3">
        {FIELDS.map(({ field, label, unit, format }) => (
          <View key={field} className="grow basis-[40%] justify-end gap-2">
            <View aria-hidden className="flex-row flex-wrap items-baseline gap-x-1.5">
              <Txt look="label">{label}</Txt>
              <Txt look="detail">{unit}</Txt>
            </View>
            <NumberInput
              {...{ label, format }}
              keyboardType={field === 'startMs' ? 'numbers-and-punctuation' : 'number-pad'}
              placeholder={format.write(0)}
              whenEmpty={0}
              value={intervals[field]}
              invalid={problem?.field === field}
              onChange={(value) => onChange({ intervals: { ...intervals, [field]: value } })}
            />
          </View>
        ))}
      </View>
      {problem ? <FieldError error={problem.text} /> : <Txt look="detail">{intervalsText(intervals)}</Txt>}
      {misfit && <Callout tone="trouble" text={misfit} />}
    </View>
  );
}

export function IntervalsFields(props: IntervalsFieldsProps) {
  const { intervals } = props.entry;
  const [switchedOff, setSwitchedOff] = useState(TABATA);
  function toggle() {
    if (intervals) setSwitchedOff(intervals);
    props.onChange({ intervals: intervals ? null : switchedOff });
  }
  return (
    <Panel>
      <SwitchRow title="Intervals" hint="Work and rest, with beeps" value={!!intervals} onChange={toggle} />
      {intervals && <Numbers {...props} intervals={intervals} />}
    </Panel>
  );
}
