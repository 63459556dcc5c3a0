import { ScrollView, View } from 'react-native';
import { Txt } from '../../components/Txt';
import { gapAhead, nextTrack } from '../../core/class/snapshot';
import { gapText } from '../../core/playlist/summary';
import { lengthText } from '../../utils/time';
import { Equipment } from './Equipment';
import { SlotLabel } from './SlotLabel';
import type { StudioProps } from './useStudioLayout';

const TITLE_SIZES = {
  tight: { quiet: 16, loud: 22 },
  phone: { quiet: 20, loud: 30 },
  tablet: { quiet: 26, loud: 42 },
};

/** Equipment of up to this many characters is shown at full size. */
const SHORT_EQUIPMENT = 70;

/** Lights up at the heads-up, and stays lit until the track that it names begins. */
export function UpNext({ snapshot, size }: StudioProps) {
  const next = nextTrack(snapshot);
  const gap = gapAhead(snapshot);
  const isLoud = snapshot.headsUp || snapshot.part !== 'track';
  const fontSize = TITLE_SIZES[size][isLoud ? 'loud' : 'quiet'];
  const equipment = next?.equipment ?? '';
  // Longer text gets smaller, so that it fills about the same area.
  const equipmentScale = Math.min(1, Math.sqrt(SHORT_EQUIPMENT / equipment.length));
  const color = isLoud ? 'on-accent' : undefined;
  return (
    <View
      // A screen reader announces an alert only when it is new.
      key={String(isLoud)}
      role={isLoud ? 'alert' : undefined}
      aria-label={isLoud ? 'Heads-up' : undefined}
      aria-live={isLoud ? 'assertive' : undefined}
      className={`shrink overflow-hidden rounded-xl border px-4 ${size === 'tight' ? 'py-2' : 'gap-0.5 py-3'} ${isLoud ? 'border-accent bg-accent' : 'border-hairline bg-panel'}`}
    >
      <View className="flex-row justify-between gap-3">
        <Txt
          look="label"
          color={color ?? 'accent'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          className="shrink"
        >
          {!next ? 'Last track' : gap ? `${gapText(gap)}, then` : 'Up next'}
        </Txt>
        {next && (
          <Txt look="label" figures color={color} maxFontSizeMultiplier={1.2}>
            {lengthText(next.durationMs)}
          </Txt>
        )}
      </View>
      <SlotLabel text={next?.slot ?? ''} fontSize={fontSize * 0.7} color={color ?? 'muted'} />
      <Txt
        look="custom"
        color={color}
        numberOfLines={isLoud && size !== 'tight' ? 2 : 1}
        allowFontScaling={!isLoud}
        className="shrink-0 font-black"
        style={{ fontSize }}
      >
        {next?.title ?? 'End of class'}
      </Txt>
      {equipment !== '' && (
        <ScrollView tabIndex={0} alwaysBounceVertical={false} className="grow-0">
          <Equipment
            text={equipment}
            fontSize={Math.max(14, fontSize * 0.75 * equipmentScale)}
            color={color ?? 'muted'}
            lines={isLoud ? 0 : 1}
            allowFontScaling={!isLoud}
          />
        </ScrollView>
      )}
    </View>
  );
}
