import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Panel } from '../../components/Section';
import { missingFromDraft, titleOf } from '../../core/release/draft/finish';
import type { ReleaseDraft } from '../../core/release/draft/types';
import { useTable } from '../../hooks/useServices';
import { counted } from '../../utils/text';
import { describedAudio, describedVideo, type useDraftMenus } from './useDraftMenus';

const MenuButton = ({ subject, onPress }: { subject: string; onPress: () => void }) => (
  <View className="-mr-4">
    <IconButton label={`Correct ${subject}`} icon="dots-vertical" color="muted" onPress={onPress} />
  </View>
);

/** All that was understood beside the tracks. */
export function DraftFiles({
  draft,
  menus,
}: {
  draft: ReleaseDraft;
  menus: ReturnType<typeof useDraftMenus>;
}) {
  const missing = missingFromDraft(draft, useTable('releases').get(draft.addsTo ?? ''));
  const videos = draft.found.filter((found) => found.kind === 'video');
  const names = new Map(draft.tracks.map((track) => [track.id, track.code || titleOf(track)]));

  return (
    <Panel>
      {videos.length > 0 && (
        <Row icon="video-outline" title="Video" hint={draft.video ? describedVideo(draft.video) : 'Left out'}>
          <MenuButton subject="the video" onPress={() => menus.ofVideos(videos)} />
        </Row>
      )}
      {draft.mixes.map((mix, index) => (
        <Row key={index} icon="content-cut" title="Music to split into tracks" hint={describedAudio(mix)}>
          <MenuButton subject={mix.fileName} onPress={() => menus.ofMix(mix)} />
        </Row>
      ))}
      {draft.notes.map((notes, index) => (
        <Row
          key={index}
          icon="text-box-outline"
          title="Notes"
          hint={`${notes.file.name} · ${notes.used ? counted(notes.lineCount, 'line') : 'Left out'}`}
        >
          <MenuButton subject={notes.file.name} onPress={() => menus.ofNotes(notes)} />
        </Row>
      ))}
      {draft.found
        .filter((found) => found.kind === 'list')
        .map(({ file, tracks }, index) => (
          <Row
            key={index}
            icon="playlist-music"
            title="Track list"
            hint={`${file.name} · ${counted(tracks.length, 'track')}`}
          />
        ))}
      {draft.formats.map(({ minutes, tracks }, index) => (
        <Row
          key={index}
          icon="timer-outline"
          title={`${minutes}-minute format`}
          hint={`Tracks ${tracks.flatMap((id) => names.get(id) ?? []).join(', ')}`}
        />
      ))}
      {missing.length > 0 && (
        <Row
          icon="file-question-outline"
          title="Missing"
          hint={`${missing.join(', ')}. You can add files later.`}
        />
      )}
    </Panel>
  );
}
