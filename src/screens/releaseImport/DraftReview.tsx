import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FieldError } from '../../components/Field';
import { Panel, Section } from '../../components/Section';
import { draftNameProblem } from '../../core/release/draft/corrections';
import type { DraftTrack, ReleaseDraft } from '../../core/release/draft/types';
import { releaseTitle } from '../../core/release/identity';
import { useServices } from '../../hooks/useServices';
import { counted } from '../../utils/text';
import { NameFields } from '../learn/NameFields';
import { DraftFiles } from './DraftFiles';
import { DraftTrackRow } from './DraftTrackRow';
import { useDraftMenus } from './useDraftMenus';

interface DraftReviewProps {
  drafts: readonly ReleaseDraft[];
  index: number;
  /** Files are being added to a release that the user chose. */
  nameIsFixed: boolean;
  onOpenLibrary: (track: DraftTrack) => void;
}

/** What was understood of one release, open to correction. */
export function DraftReview({ drafts, index, nameIsFixed, onOpenLibrary }: DraftReviewProps) {
  const { releases } = useServices();
  const menus = useDraftMenus(drafts, index, onOpenLibrary);
  const draft = drafts[index];
  const { tracks, mixes, video, notes, remarks, edits, addsTo } = draft;
  const onlyVideo = video && tracks.every((track) => !track.audio);
  const cutFrom = mixes.length > 0 ? 'the long file' : onlyVideo ? 'the video' : null;

  return (
    <View className="gap-6">
      {!nameIsFixed && (
        <View className="gap-2">
          <NameFields name={draft} onChange={(name) => releases.correct(index, name)} />
          <FieldError error={draftNameProblem(draft, drafts)} />
          {addsTo !== null && (
            <Callout
              tone="accent"
              text={`You have ${releaseTitle(draft)} already. These files will be added to it, and your own notes and edits kept.`}
            />
          )}
        </View>
      )}
      {notes.map(
        ({ file, used, doubt }, at) =>
          doubt !== null && (
            <Callout
              key={at}
              tone="accent"
              icon="help-circle-outline"
              text={`Is ${file.name} really notes for this release? ${doubt} ${used ? 'It is used' : 'It is left out'} for now.`}
            >
              <Button
                label={used ? 'Leave it out' : 'Use it as notes'}
                onPress={() => releases.edit(index, { kind: 'use', file, used: !used })}
              />
            </Callout>
          ),
      )}
      {remarks.length > 0 && <Callout text={remarks.join('\n\n')} />}
      {tracks.length > 0 && (
        <Section label={counted(tracks.length, 'track')}>
          <View role="list" aria-label={`Tracks of ${releaseTitle(draft)}`}>
            <Panel>
              {tracks.map((track) => (
                <DraftTrackRow
                  key={track.id}
                  track={track}
                  cutFrom={cutFrom}
                  onMenu={() => menus.ofTrack(track)}
                />
              ))}
            </Panel>
          </View>
        </Section>
      )}
      <DraftFiles draft={draft} menus={menus} />
      {edits.length > 0 && (
        <Button
          label="Undo last correction"
          icon="undo"
          onPress={() => releases.correct(index, { edits: edits.slice(0, -1) })}
        />
      )}
    </View>
  );
}
