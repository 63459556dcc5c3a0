import { useState } from 'react';
import { View } from 'react-native';
import { Slider } from '../../components/Slider';
import { Txt } from '../../components/Txt';
import { featuredTrack, positionAt } from '../../core/class/snapshot';
import { countdownText } from '../../core/class/wording';
import { useTicking } from '../../hooks/useClass';
import { useCues } from '../../hooks/useCues';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import { elapsedText, lengthText } from '../../utils/time';
import { BigFigures } from './BigFigures';
import { ClassCover } from './ClassCover';
import { cuesHeightIn, CueStage } from './cues/CueStage';
import { Equipment } from './Equipment';
import { Measured, type Room } from './Measured';
import { Slot } from './Slot';
import { Tempo } from './Tempo';
import type { StudioProps } from './useStudioLayout';

const LONG_TITLE = 22;
/** In a stage lower than `coverFrom`, the title is one line and has no cover, so that the clock keeps its size. */
const SIZES = {
  tight: { cover: 52, title: 22, longTitle: 18, coverFrom: 200 },
  phone: { cover: 96, title: 32, longTitle: 24, coverFrom: 295 },
  tablet: { cover: 132, title: 46, longTitle: 34, coverFrom: 360 },
};
/** What is left clear around the clock, as a share of the cues' height. */
const AIR = 0.06;
const SEEK_BAR_FROM = { plain: 150, withCues: 220 };

function TimeLeft({ snapshot, room }: { snapshot: ClassSnapshot; room: Room }) {
  const text = useTicking((now) => countdownText(snapshot, now));
  const isHeld = snapshot.state === 'paused' || snapshot.state === 'interrupted';
  const color = isHeld ? 'muted' : snapshot.headsUp ? 'accent' : 'ink';
  return <BigFigures label="Time left" text={text} room={room} color={color} />;
}

function SeekBar({ snapshot }: { snapshot: ClassSnapshot }) {
  const { liveClass } = useServices();
  const seconds = useTicking((now) => Math.floor(positionAt(snapshot, now) / 1000));
  const [slidTo, setSlidTo] = useState<number | null>(null);
  const textOf = (value: number) => elapsedText(value * 1000);
  return (
    <View className="flex-row items-center gap-2">
      <Txt look="detail" figures color={slidTo === null ? 'muted' : 'accent'} className="font-bold">
        {textOf(slidTo ?? seconds)}
      </Txt>
      <Slider
        label="Seek"
        value={seconds}
        max={snapshot.durationMs / 1000}
        step={5}
        textOf={textOf}
        onSlide={setSlidTo}
        onChange={(value) => {
          setSlidTo(null);
          void liveClass.send({ type: 'seek', positionMs: value * 1000 });
        }}
      />
      <Txt look="detail" figures className="font-bold">
        {lengthText(snapshot.durationMs)}
      </Txt>
    </View>
  );
}

function TrackHeading({
  snapshot,
  size,
  isLow,
  hasCues,
}: StudioProps & { isLow: boolean; hasCues: boolean }) {
  const brief = isLow || hasCues;
  const track = featuredTrack(snapshot);
  const { cover, title, longTitle } = SIZES[size];
  const fontSize = brief || track.title.length > LONG_TITLE ? longTitle : title;
  const heading = (
    <View>
      <Slot text={track.slot} fontSize={title / 2} color="accent" />
      <Txt
        look="custom"
        role="heading"
        aria-level={2}
        numberOfLines={brief ? 1 : 2}
        className="font-black"
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {track.title}
      </Txt>
    </View>
  );
  if (hasCues) {
    return (
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {heading}
          {size !== 'tight' && !isLow && <Equipment text={track.equipment} fontSize={16} color="muted" />}
        </View>
        <Tempo snapshot={snapshot} />
      </View>
    );
  }
  if (brief) return heading;
  return (
    <View className={`flex-row items-center ${size === 'tight' ? 'gap-3' : 'gap-4 pt-2'}`}>
      <ClassCover track={track} size={cover} />
      <View className="flex-1 gap-1">
        {heading}
        <View className="flex-row items-center gap-2">
          <Tempo snapshot={snapshot} />
          {!!track.artist && (
            <Txt color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink font-bold">
              {track.artist}
            </Txt>
          )}
        </View>
        {size !== 'tight' && <Equipment text={track.equipment} fontSize={16} color="ink" />}
      </View>
    </View>
  );
}

export function TrackStage({ snapshot, size }: StudioProps) {
  const [height, setHeight] = useState(Infinity);
  const cues = useCues(featuredTrack(snapshot), snapshot.playlistId);
  const hasCues = cues.length > 0;
  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
    >
      <TrackHeading
        snapshot={snapshot}
        size={size}
        hasCues={hasCues}
        isLow={height < SIZES[size].coverFrom}
      />
      <Measured>
        {(room) => {
          const cuesHeight = hasCues ? cuesHeightIn(room, size) : 0;
          return (
            <>
              <View className="w-full flex-1 justify-center">
                <TimeLeft
                  snapshot={snapshot}
                  room={{ ...room, height: room.height - cuesHeight * (1 + AIR) }}
                />
              </View>
              {cuesHeight > 0 && (
                <CueStage {...{ snapshot, size, cues }} width={room.width} height={cuesHeight} />
              )}
            </>
          );
        }}
      </Measured>
      {/* A drag that outlasts its track must not seek in the next one. */}
      {height >= SEEK_BAR_FROM[hasCues ? 'withCues' : 'plain'] && (
        <SeekBar key={snapshot.index} snapshot={snapshot} />
      )}
    </View>
  );
}
