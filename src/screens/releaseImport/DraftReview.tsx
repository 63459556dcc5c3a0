import { View } from 'react-native';
import { Callout } from '../../components/Callout';
import { Field, FieldError } from '../../components/Field';
import { Panel, Section } from '../../components/Section';
import { releaseTitle } from '../../core/release/identity';
import { counted } from '../../utils/text';
import { DraftFiles, type DraftProps } from './DraftFiles';
import { DraftTrackRow } from './DraftTrackRow';
import { useTrackMenu } from './useTrackMenu';

interface DraftReviewProps extends DraftProps {
  /** Files are being added to a release that the user chose. */
  nameIsFixed: boolean;
  nameProblem: string | null;
}

/** What was understood of one release, open to correction. */
export function DraftReview({ draft, onChange, nameIsFixed, nameProblem }: DraftReviewProps) {
  const showMenu = useTrackMenu(draft, onChange);
  const { program, number, tracks, mixes, video, remarks, addsTo } = draft;
  const onlyVideo = video && tracks.every((track) => !track.audio);
  const cutFrom = mixes.length > 0 ? 'the long file' : onlyVideo ? 'the video' : null;

  return (
    <View className="gap-6">
      {!nameIsFixed && (
        <View className="gap-2">
          <View className="flex-row gap-2">
            <View className="flex-[2]">
              <Field
                label="Program"
                value={program}
                autoCorrect={false}
                onChangeText={(text) => onChange({ ...draft, program: text, renamed: true })}
              />
            </View>
            <View className="flex-1">
              <Field
                label="Number"
                value={number}
                autoCorrect={false}
                onChangeText={(text) => onChange({ ...draft, number: text, renamed: true })}
              />
            </View>
          </View>
          <FieldError error={nameProblem} />
          {addsTo !== null && (
            <Callout
              tone="accent"
              text={`You have ${releaseTitle(draft)} already. These files will be added to it, and your own notes and edits kept.`}
            />
          )}
        </View>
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
                  onMenu={() => showMenu(track)}
                />
              ))}
            </Panel>
          </View>
        </Section>
      )}
      <DraftFiles draft={draft} onChange={onChange} />
    </View>
  );
}
