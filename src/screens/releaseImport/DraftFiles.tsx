import { IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { Panel } from '../../components/Section';
import { treatAsTrack } from '../../core/release/draft/corrections';
import { missingFromDraft } from '../../core/release/draft/finish';
import type { FoundVideo, ReleaseDraft } from '../../core/release/draft/types';
import { usePrompts } from '../../hooks/usePrompts';
import { useTable } from '../../hooks/useServices';
import { sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';
import { lengthText } from '../../utils/time';

export interface DraftProps {
  draft: ReleaseDraft;
  onChange: (draft: ReleaseDraft) => void;
}

const described = ({ file, durationMs }: FoundVideo) => `${file.name} · ${lengthText(durationMs)}`;

/** All that was understood beside the tracks. */
export function DraftFiles({ draft, onChange }: DraftProps) {
  const { menu } = usePrompts();
  const missing = missingFromDraft(draft, useTable('releases').get(draft.addsTo ?? ''));
  const videos = draft.found.filter((found) => found.kind === 'video');
  const chooseVideo = () =>
    menu(
      'Which video is the class?',
      [...videos, null].map((video) => ({
        label: video ? described(video) : 'Leave the video out',
        run: () => onChange({ ...draft, video }),
      })),
    );

  return (
    <Panel>
      {videos.length > 0 && (
        <Row icon="video-outline" title="Video" hint={draft.video ? described(draft.video) : 'Left out'}>
          <IconButton label="Correct the video" icon="dots-vertical" color="muted" onPress={chooseVideo} />
        </Row>
      )}
      {draft.mixes.map((mix, index) => (
        <Row
          key={index}
          icon="content-cut"
          title="Music to split into tracks"
          hint={`${mix.fileName} · ${lengthText(mix.durationMs)}`}
        >
          <IconButton
            label={`Correct ${mix.fileName}`}
            icon="dots-vertical"
            color="muted"
            onPress={() =>
              menu(mix.fileName, [
                {
                  label: 'Keep as one track',
                  icon: 'music-note',
                  run: () => onChange(treatAsTrack(draft, mix)),
                },
              ])
            }
          />
        </Row>
      ))}
      {draft.found
        .filter((found) => found.kind === 'notes')
        .map(({ file, notes }, index) => (
          <Row
            key={index}
            icon="text-box-outline"
            title="Notes"
            hint={`${file.name} · ${counted(
              sumOf(notes.tracks, (track) => track.lines.length),
              'line',
            )}`}
          />
        ))}
      {draft.formats.map(({ minutes, tracks }, index) => (
        <Row
          key={index}
          icon="timer-outline"
          title={`${minutes}-minute format`}
          hint={`Tracks ${tracks.flatMap((id) => draft.tracks.find((track) => track.id === id)?.code ?? []).join(', ')}`}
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
