import { useState } from 'react';
import { View } from 'react-native';
import { featuredTrack } from '../../core/class/snapshot';
import { countdownText } from '../../core/class/wording';
import { useTicking } from '../../hooks/useClass';
import { useCues } from '../../hooks/useCues';
import type { ClassSnapshot } from '../../types/class';
import type { Cue } from '../../types/cues';
import { BigFigures } from './BigFigures';
import { cuesHeightIn, CueStage } from './cues/CueStage';
import { Measured, type Room } from './Measured';
import { SeekBar } from './SeekBar';
import { TempoDialog } from './Tempo';
import { TrackHeading } from './TrackHeading';
import type { StudioProps } from './useStudioLayout';

/** What is left clear around the clock, as a share of the cues' height. */
const AIR = 0.06;
const SEEK_BAR_FROM = { plain: 150, withCues: 230 };

function TimeLeft({ snapshot, room }: { snapshot: ClassSnapshot; room: Room }) {
  const text = useTicking((now) => countdownText(snapshot, now));
  const isHeld = snapshot.state === 'paused' || snapshot.state === 'interrupted';
  const color = isHeld ? 'muted' : snapshot.headsUp ? 'accent' : 'ink';
  return <BigFigures label="Time left" text={text} room={room} color={color} />;
}

function ClockAndCues({ snapshot, size, cues, room }: StudioProps & { cues: readonly Cue[]; room: Room }) {
  const { width } = room;
  const cuesHeight = cues.length > 0 ? cuesHeightIn(room, size) : 0;
  return (
    <>
      <View className="w-full flex-1 justify-center">
        <TimeLeft snapshot={snapshot} room={{ width, height: room.height - cuesHeight * (1 + AIR) }} />
      </View>
      {cuesHeight > 0 && <CueStage {...{ snapshot, size, cues, width }} height={cuesHeight} />}
    </>
  );
}

export function TrackStage({ snapshot, size }: StudioProps) {
  const [height, setHeight] = useState(Infinity);
  const track = featuredTrack(snapshot);
  const cues = useCues(track, snapshot.playlistId);
  const hasCues = cues.length > 0;
  const [tempoOpenFor, setTempoOpenFor] = useState<string | null>(null);
  // A press that was meant for one track must not change the next.
  if (tempoOpenFor && tempoOpenFor !== track.entryId) setTempoOpenFor(null);
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <TrackHeading
        {...{ snapshot, size, hasCues }}
        stageHeight={height}
        onTempo={() => setTempoOpenFor(track.entryId)}
      />
      <Measured>{(room) => <ClockAndCues {...{ snapshot, size, cues, room }} />}</Measured>
      {/* A drag that outlasts its track must not seek in the next one. */}
      {height >= SEEK_BAR_FROM[hasCues ? 'withCues' : 'plain'] && (
        <SeekBar key={snapshot.index} snapshot={snapshot} />
      )}
      {tempoOpenFor && <TempoDialog snapshot={snapshot} onClose={() => setTempoOpenFor(null)} />}
    </View>
  );
}
