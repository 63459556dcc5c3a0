import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { DAMAGE_TEXT, namesProblems, tidyNames } from '../../core/library/songs';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { useNames } from '../../hooks/useSong';
import type { Names, Track } from '../../types/track';
import { BpmField, useTypedBpm } from './BpmField';
import { CuesField, useTypedCues } from './CuesField';
import { SongPlayer } from './SongPlayer';

/** Where a song's title, artist and BPM are corrected. */
export function SongDialog({ track, onClose }: { track: Track; onClose: () => void }) {
  const { library } = useServices();
  const attempt = useAttempt();
  const analysis = useAnalysis(track);
  const bpm = useTypedBpm(track);
  const cues = useTypedCues(track);
  const [typed, type] = useState<Partial<Names>>({});
  const shown = { ...useNames(track), ...typed };
  const names = tidyNames(shown);
  const problems = namesProblems(names);
  const hasProblem = !!(problems.title ?? problems.artist ?? bpm.problem ?? cues.problem);

  async function finish() {
    if (hasProblem || !(await bpm.save()) || !(await cues.save())) return;
    const isTyped = Object.keys(typed).length > 0;
    if (await attempt('The name was not saved', () => isTyped && library.correctNames(track, names)))
      onClose();
  }

  return (
    <Dialog
      title="Edit song"
      onClose={finish}
      actions={<Button label="Done" kind="filled" disabled={hasProblem} onPress={finish} />}
    >
      {track.damaged && <Callout tone="trouble" text={DAMAGE_TEXT} />}
      <Field
        label="Title"
        value={shown.title}
        onChangeText={(title) => type({ ...typed, title })}
        error={problems.title}
      />
      <Field
        label="Artist"
        value={shown.artist}
        onChangeText={(artist) => type({ ...typed, artist })}
        error={problems.artist}
      />
      {(shown.title !== track.title || shown.artist !== track.artist) && (
        <Button
          label="Use the file’s tags"
          icon="undo"
          onPress={() => type({ title: track.title, artist: track.artist })}
        />
      )}
      <BpmField track={track} typed={bpm} />
      {!track.missing && <SongPlayer track={track} analysis={analysis} marksMs={cues.marksMs} />}
      <CuesField track={track} typed={cues} />
    </Dialog>
  );
}
