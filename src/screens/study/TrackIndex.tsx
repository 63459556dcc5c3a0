import { ScrollView } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Panel } from '../../components/Section';
import type { WorkedTrack } from '../../types/release';

export const trackLabel = ({ code, slot, title }: WorkedTrack): string =>
  [code, slot, title].filter(Boolean).join(' · ');

export const learnedText = ({ lines }: WorkedTrack): string =>
  lines.length > 0
    ? `${lines.filter((line) => line.learned).length} of ${lines.length} learned`
    : 'No choreography notes';

interface TrackIndexProps {
  tracks: readonly WorkedTrack[];
  current: WorkedTrack;
  onChoose: (track: WorkedTrack) => void;
}

export function TrackIndex({ tracks, current, onChoose }: TrackIndexProps) {
  return (
    <ScrollView className="mt-3 flex-1" contentContainerClassName="pb-4">
      <Panel>
        {tracks.map((track) => (
          <Row
            key={track.id}
            title={trackLabel(track)}
            hint={learnedText(track)}
            onPress={() => onChoose(track)}
          >
            {track === current ? <Icon name="volume-high" color="accent" /> : undefined}
          </Row>
        ))}
      </Panel>
    </ScrollView>
  );
}
