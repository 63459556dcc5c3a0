import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { usePreview } from '../../hooks/usePreview';
import type { Track } from '../../types/track';
import { TrackCover } from './TrackCover';

const COVER_SIZE = 46;

/** A cover that plays its song when it is tapped. Keep it out of another button, where screen readers miss it. */
export function PreviewCover({ track, title }: { track: Track | null; title: string }) {
  const { isPlaying, play, stop } = usePreview(track);
  const cover = <TrackCover track={track} title={title} size={COVER_SIZE} />;
  if (!track || track.missing) return cover;
  return (
    <Pressable
      role="button"
      aria-label={`${isPlaying ? 'Stop preview of' : 'Preview'} ${title}`}
      onPress={() => (isPlaying ? stop() : play())}
      className="active:opacity-60"
    >
      {cover}
      {isPlaying ? PLAYING : PLAYABLE}
    </Pressable>
  );
}

const PLAYING = (
  <View className="absolute inset-0 items-center justify-center rounded-lg border border-accent bg-scrim">
    <Icon name="stop" color="accent" />
  </View>
);

const PLAYABLE = (
  <View className="absolute bottom-0 right-0 rounded-br-lg rounded-tl-[5px] bg-scrim">
    <Icon name="play" size={14} />
  </View>
);
