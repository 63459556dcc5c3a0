import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { featuredTrack } from '../../core/class/snapshot';
import { ClassCover } from './ClassCover';
import { Equipment } from './Equipment';
import { SlotLabel } from './SlotLabel';
import { TempoButton } from './Tempo';
import type { StudioProps } from './useStudioLayout';

const LONG_TITLE = 22;
/** The heights of stage that have room for each. */
const SHOWN_FROM = { slot: 190, equipment: 295 };
/** In a stage lower than `coverFrom`, the title is one line and has no cover, so that the clock keeps its size. */
const SIZES = {
  tight: { cover: 52, title: 22, longTitle: 18, coverFrom: 200 },
  phone: { cover: 96, title: 32, longTitle: 24, coverFrom: 295 },
  tablet: { cover: 132, title: 46, longTitle: 34, coverFrom: 360 },
};

interface TrackHeadingProps extends StudioProps {
  stageHeight: number;
  hasCues: boolean;
  onTempo: () => void;
}

/** Cues take the cover's room. */
export function TrackHeading({ snapshot, size, stageHeight, hasCues, onTempo }: TrackHeadingProps) {
  const track = featuredTrack(snapshot);
  const { cover, title, longTitle, coverFrom } = SIZES[size];
  const brief = hasCues || stageHeight < coverFrom;
  const equipment = stageHeight < SHOWN_FROM.equipment ? '' : track.equipment;
  const fontSize = brief || track.title.length > LONG_TITLE ? longTitle : title;
  const heading = (
    <View>
      {stageHeight >= SHOWN_FROM.slot && <SlotLabel text={track.slot} fontSize={title / 2} color="accent" />}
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
  if (brief) {
    return (
      <View className="z-10 flex-row items-center gap-3">
        <View className="flex-1">
          {heading}
          <Equipment text={equipment} fontSize={16} color="muted" />
        </View>
        <TempoButton track={track} onPress={onTempo} />
      </View>
    );
  }
  return (
    <View className={`flex-row items-center ${size === 'tight' ? 'gap-3' : 'gap-4 pt-2'}`}>
      <ClassCover track={track} size={cover} />
      <View className="flex-1 gap-1">
        {heading}
        <View className="flex-row items-center gap-2">
          <TempoButton track={track} onPress={onTempo} />
          {!!track.artist && (
            <Txt color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink font-bold">
              {track.artist}
            </Txt>
          )}
        </View>
        <Equipment text={equipment} fontSize={16} color="ink" />
      </View>
    </View>
  );
}
