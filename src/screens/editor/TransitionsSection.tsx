import { View } from 'react-native';
import { Chips } from '../../components/Chips';
import { SwitchRow } from '../../components/Row';
import { SecondsField } from '../../components/SecondsField';
import { Panel, Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { gapAfter } from '../../core/class/timeline';
import { LIMITS } from '../../types/limits';
import { usualGap } from '../../core/playlist/summary';
import { secondsProblem } from '../../core/playlist/validate';
import type { BetweenMode, Playlist, ResolvedEntry } from '../../types/playlist';

export const MODES: { value: BetweenMode; label: string }[] = [
  { value: 'continue', label: 'Continue' },
  { value: 'break', label: 'Break' },
  { value: 'stop', label: 'Stop' },
];

const EFFECTS: Record<BetweenMode, string> = {
  continue: 'Each track runs straight into the next.',
  break: 'A countdown runs, then the next track starts by itself.',
  stop: 'The music waits after each track until you press Play.',
};

interface TransitionsSectionProps {
  draft: Playlist;
  entries: readonly ResolvedEntry[];
  onChange: (changes: Partial<Playlist>) => void;
}

export function TransitionsSection({ draft, entries, onChange }: TransitionsSectionProps) {
  const mode: BetweenMode = usualGap(draft)?.kind ?? 'continue';
  const hasBreaks =
    mode === 'break' ||
    entries.some((entry) => gapAfter(entry, draft)?.kind === 'break') ||
    secondsProblem(draft.breakSec, LIMITS.breakSec) !== null;
  return (
    <Section label="Between tracks">
      <Panel>
        <View className="gap-2.5 p-4">
          <Chips
            label="Between tracks"
            options={MODES}
            value={mode}
            onChange={(betweenMode) => onChange({ betweenMode, singlePlay: false })}
          />
          <Txt look="detail">{EFFECTS[mode]}</Txt>
        </View>
        {hasBreaks && (
          <View className="px-4 py-3">
            <SecondsField
              label="Break length"
              range={LIMITS.breakSec}
              value={draft.breakSec}
              onChange={(breakSec) => onChange({ breakSec })}
            />
          </View>
        )}
        {hasBreaks && (
          <SwitchRow
            title="Beeps"
            hint="At 3, 2 and 1"
            value={draft.beeps}
            onChange={(beeps) => onChange({ beeps })}
          />
        )}
        <SwitchRow
          title="Single play"
          hint="Stop after every track, whatever it is set to"
          value={draft.singlePlay}
          onChange={(singlePlay) => onChange({ singlePlay })}
        />
        {draft.singlePlay && (
          <SwitchRow
            title="Go on after a countdown"
            hint="A break takes the place of each stop"
            value={draft.singlePlayContinue}
            onChange={(singlePlayContinue) => onChange({ singlePlayContinue })}
          />
        )}
      </Panel>
    </Section>
  );
}
