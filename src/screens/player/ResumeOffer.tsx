import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { featuredTrack, trackNumber } from '../../core/class/snapshot';
import { useAttempt } from '../../hooks/useAttempt';
import { useEndQuestion } from '../../hooks/useEndQuestion';
import { useServices, useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { ClassPlace, ClassPlan } from '../../types/class';
import { elapsedText, timeLeftText } from '../../utils/time';
import { ClassCover } from './ClassCover';

const PLACE_IS_LOST = 'You can then no longer resume from where it stopped.';

function whereText({ part, positionMs, durationMs }: ClassPlace): string {
  if (part === 'break') return `in ${timeLeftText(durationMs - positionMs)}`;
  return `at ${elapsedText(positionMs)}`;
}

export function ResumeCard() {
  const navigation = useNavigation<Navigation>();
  const { liveClass } = useServices();
  const attempt = useAttempt();
  const askToEnd = useEndQuestion();
  const offer = useStore(liveClass.resumeOffer);
  if (!offer) return null;

  const located = { ...offer.plan, ...offer.place };
  const track = featuredTrack(located);
  const { number, count } = trackNumber(located);
  async function resume() {
    if (await attempt('The class could not be resumed', liveClass.resume)) navigation.navigate('Player', {});
  }
  async function end() {
    if (await askToEnd(`End “${located.playlistName}”?`, PLACE_IS_LOST)) await liveClass.declineResume();
  }
  return (
    <View className="gap-4 rounded-xl border border-accent bg-accent-wash p-4">
      <View className="flex-row items-center gap-3">
        <ClassCover track={track} size={64} />
        <View className="flex-1 gap-0.5">
          <Txt look="label" color="accent" numberOfLines={1}>
            {offer.plan.playlistName}
          </Txt>
          <Txt look="heading" numberOfLines={2}>
            {track.title}
          </Txt>
          <Txt color="muted" figures>
            Track {number} of {count}, {whereText(offer.place)}
          </Txt>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label="End class" className="grow" onPress={end} />
        <Button label="Resume" icon="play" kind="filled" className="grow-[99]" onPress={resume} />
      </View>
    </View>
  );
}

/** For the Player, which is cued at the saved place and so shows its track and time. */
export function ResumeBanner({ playlistId, playlistName }: Omit<ClassPlan, 'order'>) {
  const { liveClass } = useServices();
  const attempt = useAttempt();
  const askToEnd = useEndQuestion();
  const canStartOver = useTable('playlists').has(playlistId);
  async function startOver() {
    const agreed = await askToEnd(`Start “${playlistName}” over?`, PLACE_IS_LOST, 'Start over');
    if (agreed) await attempt('The class could not be opened', () => liveClass.replace(playlistId));
  }
  return (
    <View className="flex-row gap-2">
      {canStartOver && <Button label="Start over" className="shrink" onPress={startOver} />}
      <Button
        label="Resume"
        kind="filled"
        className="grow"
        onPress={() => liveClass.send({ type: 'play' })}
      />
    </View>
  );
}
