import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Field, FieldError } from '../../components/Field';
import { noteProblem } from '../../core/playlist/validate';
import type { Study } from '../../hooks/useStudy';
import type { WorkedLine, WorkedTrack } from '../../types/release';
import { messageOf } from '../../utils/errors';
import { lengthText, msIn, tenthsText } from '../../utils/time';

export interface NoteSubject {
  track: WorkedTrack;
  /** Without one, the note is the track's. */
  line?: WorkedLine;
}

function timeProblem(typed: string, { durationMs }: WorkedTrack): string | null {
  if (typed.trim() === '') return null;
  const ms = msIn(typed);
  if (Number.isNaN(ms)) return 'Enter minutes and seconds, such as 1:05 or 1:05.3.';
  return durationMs !== null && ms > durationMs ? `The track ends at ${lengthText(durationMs)}.` : null;
}

export function NoteDialog({
  study,
  track,
  line,
  onClose,
}: NoteSubject & { study: Study; onClose: () => void }) {
  const { id, userNote } = line ?? track;
  const before = { note: userNote, text: line?.text ?? '', time: tenthsText(line?.startMs ?? 0) };
  const [note, setNote] = useState(before.note);
  const [text, setText] = useState(before.text);
  const [time, setTime] = useState(before.time);
  const [failure, setFailure] = useState('');
  const timeError = time === before.time ? null : timeProblem(time, track);

  function save() {
    if (timeError) return;
    const changes = {
      ...(note !== before.note && { note: note.trim() }),
      ...(text !== before.text && { text: text.trim() || null }),
      ...(time !== before.time && { startMs: time.trim() ? msIn(time) : null }),
    };
    study.edit(id, changes).then(onClose, (error) => setFailure(messageOf(error)));
  }

  return (
    <Dialog
      title={line ? `Line at ${before.time}` : track.title}
      // A tap beside the dialog keeps what was typed. Only Cancel drops it.
      onClose={save}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label="Save" kind="filled" onPress={save} />
        </>
      }
    >
      <FieldError error={failure} />
      <Field
        label="My note"
        multiline
        autoFocus
        value={note}
        onChangeText={setNote}
        error={noteProblem(note)}
      />
      {line && (
        <>
          <Field
            label="Move"
            placeholder="As printed"
            value={text}
            onChangeText={setText}
            error={noteProblem(text)}
          />
          <Field
            label="Time"
            placeholder="As printed"
            keyboardType="numbers-and-punctuation"
            value={time}
            onChangeText={setTime}
            error={timeError}
          />
        </>
      )}
    </Dialog>
  );
}
