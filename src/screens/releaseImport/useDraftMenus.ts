import { titleOf } from '../../core/release/draft/finish';
import type {
  DraftAudio,
  DraftEdit,
  DraftTrack,
  FoundVideo,
  ReleaseDraft,
  SampledFile,
} from '../../core/release/draft/types';
import { releaseTitle } from '../../core/release/identity';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import { elapsedText, lengthText } from '../../utils/time';

type Choice = Parameters<ReturnType<typeof usePrompts>['menu']>[1][number];

export const describedAudio = ({ fileName, durationMs, mixPart }: DraftAudio): string =>
  `${fileName} · ${mixPart ? `${elapsedText(mixPart.fromMs)} to ${elapsedText(mixPart.toMs)}` : lengthText(durationMs)}`;

export const describedVideo = ({ file, durationMs, playable }: FoundVideo): string =>
  `${file.name} · ${lengthText(durationMs)}${playable ? '' : ' · does not play here'}`;

/** The menus by which the draft at `index` is corrected. */
export function useDraftMenus(
  drafts: readonly ReleaseDraft[],
  index: number,
  openLibrary: (track: DraftTrack) => void,
) {
  const { releases } = useServices();
  const { menu } = usePrompts();
  const draft = drafts[index];
  const show = (title: string, choices: (Choice | false | null | undefined)[]) =>
    menu(
      title,
      choices.flatMap((choice) => choice || []),
    );
  const choice = (label: string, icon: Choice['icon'], edit: DraftEdit): Choice => ({
    label,
    icon,
    run: () => releases.edit(index, edit),
  });
  const toOtherReleases = (file: SampledFile | null | undefined) =>
    drafts.map(
      (other, at): Choice | false =>
        !!file &&
        at !== index && {
          label: `Move to ${releaseTitle(other)}`,
          icon: 'file-move-outline',
          run: () => releases.edit(at, { kind: 'adopt', file }),
        },
    );

  function chooseMusic(track: DraftTrack) {
    const files = draft.tracks.map(
      ({ audio }) =>
        audio &&
        audio !== track.audio &&
        choice(describedAudio(audio), undefined, { kind: 'music', track, audio }),
    );
    if (!files.some(Boolean)) return openLibrary(track);
    return show(`Music for ${titleOf(track)}`, [
      ...files,
      { label: 'A song in the Library', run: () => openLibrary(track) },
    ]);
  }

  return {
    ofTrack(track: DraftTrack) {
      const { audio, extra } = track;
      const [above, below] = [-1, 1].map((step) => draft.tracks[draft.tracks.indexOf(track) + step]);
      return show(titleOf(track), [
        { label: 'Choose its music', icon: 'swap-horizontal', run: () => chooseMusic(track) },
        above && choice('Move up', 'arrow-up', { kind: 'move', track, side: 'before', other: above }),
        below && choice('Move down', 'arrow-down', { kind: 'move', track, side: 'after', other: below }),
        ...toOtherReleases(audio?.file),
        extra
          ? choice('Put in the full class', 'playlist-plus', { kind: 'extra', track, extra: false })
          : choice('Keep out of the full class', 'playlist-minus', { kind: 'extra', track, extra: true }),
        audio?.whole
          ? choice('Keep the file whole', 'music-note', { kind: 'keepWhole', audio: audio.whole })
          : audio?.file && choice('Split into tracks', 'content-cut', { kind: 'split', audio }),
        draft.tracks.length > 1 && {
          ...choice('Remove from the release', 'close', { kind: 'remove', track }),
          danger: true,
        },
      ]);
    },

    ofMix: (audio: DraftAudio) =>
      show(audio.fileName, [
        choice('Keep as one track', 'music-note', { kind: 'keepWhole', audio }),
        ...toOtherReleases(audio.file),
      ]),

    ofVideos: (videos: readonly FoundVideo[]) =>
      show('Which video is the class?', [
        ...videos.map((video) =>
          choice(describedVideo(video), 'video-outline', { kind: 'use', file: video.file, used: true }),
        ),
        choice('Leave the video out', 'close', { kind: 'use', file: videos[0].file, used: false }),
        ...toOtherReleases(draft.video?.file),
      ]),

    ofNotes: ({ file, used }: ReleaseDraft['notes'][number]) =>
      show(file.name, [
        choice(used ? 'Leave these notes out' : 'Use these notes', used ? 'close' : 'check', {
          kind: 'use',
          file,
          used: !used,
        }),
        ...toOtherReleases(file),
      ]),
  };
}
