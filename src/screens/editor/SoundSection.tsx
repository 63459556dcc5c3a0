import { View } from 'react-native';
import { Row, SwitchRow } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { median } from '../../core/analysis/median';
import { whyLeftAlone } from '../../core/playlist/shapeWording';
import { bpmProblem } from '../../core/playlist/validate';
import { useServices } from '../../hooks/useServices';
import { LIMITS } from '../../types/limits';
import { BPM } from '../library/BpmField';
import type { PlaylistDraft } from './usePlaylistDraft';

const COMMON_BPM = 128;

export function SoundSection({ editing, onOpen }: { editing: PlaylistDraft; onOpen: (id: string) => void }) {
  const { canSetVolume } = useServices().liveClass;
  const { draft, entries, change } = editing;
  const { classBpm = null, evenLoudness = false } = draft;
  const error = bpmProblem(classBpm);
  return (
    <Section label="Sound">
      <Panel>
        {canSetVolume && (
          <SwitchRow
            title="Even loudness"
            hint="Turns loud songs down to match the rest"
            value={evenLoudness}
            onChange={(isOn) => change({ evenLoudness: isOn })}
          />
        )}
        <View className="px-4 py-3">
          <Stepper
            label="Class tempo"
            hint={`Brings every song within ${LIMITS.tempoPercent}\u00a0% to this BPM, or to half or double it`}
            placeholder="Off"
            buttonNames={['Slower', 'Faster']}
            whenEmpty={null}
            format={BPM}
            range={LIMITS.bpm}
            value={classBpm}
            usual={median(entries.flatMap(({ bpm }) => bpm ?? [])) || COMMON_BPM}
            error={error}
            onChange={(bpm) => change({ classBpm: bpm })}
          />
        </View>
        {entries.map((entry) => {
          const why = !error && whyLeftAlone(entry, draft);
          const { id, title } = entry;
          return (
            why && (
              <Row
                key={id}
                title={`“${title}” is left alone`}
                hint={`Because ${why}`}
                onPress={() => onOpen(id)}
              />
            )
          );
        })}
      </Panel>
    </Section>
  );
}
