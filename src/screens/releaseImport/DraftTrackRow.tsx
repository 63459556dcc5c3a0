import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { titleOf, warningAbout } from '../../core/release/draft/finish';
import type { DraftTrack } from '../../core/release/draft/types';
import { counted } from '../../utils/text';
import { describedAudio } from './useDraftMenus';

interface DraftTrackRowProps {
  track: DraftTrack;
  /** What preparation will cut its music from, if it has no file. */
  cutFrom: string | null;
  onMenu: () => void;
}

export function DraftTrackRow({ track, cutFrom, onMenu }: DraftTrackRowProps) {
  const { code, slot, lines, weight, extra, audio } = track;
  const title = titleOf(track);
  const facts = [slot !== title && slot, lines.length > 0 && counted(lines.length, 'line'), weight];
  const notices = [warningAbout(track), extra && 'Not in the full class'].filter(Boolean);
  return (
    <View role="listitem" className="min-h-[62px] flex-row items-center gap-3 py-2.5 pl-3">
      <View className="h-10 min-w-10 items-center justify-center rounded-lg bg-raised px-1">
        <Txt look="custom" figures className="text-[14px] font-black">
          {code || '–'}
        </Txt>
      </View>
      <View className="flex-1 gap-0.5">
        <Txt look="row" numberOfLines={2}>
          {title}
        </Txt>
        {facts.some(Boolean) && (
          <Txt look="detail" numberOfLines={6}>
            {facts.filter(Boolean).join(' · ')}
          </Txt>
        )}
        <Txt look="detail" color={audio || cutFrom ? 'muted' : 'trouble'}>
          {audio ? describedAudio(audio) : cutFrom ? `To be cut from ${cutFrom}` : 'No music file'}
        </Txt>
        {notices.length > 0 && (
          <Txt look="detail" color="accent" className="font-bold">
            {notices.join(' · ')}
          </Txt>
        )}
      </View>
      <IconButton label={`Correct ${title}`} icon="dots-vertical" color="muted" onPress={onMenu} />
    </View>
  );
}
