import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { FieldError, Input } from '../../components/Field';
import { Txt } from '../../components/Txt';
import { snapToBar } from '../../core/cues/beats';
import { atOtherTimes, cuesText, readCues, withCuesAdded } from '../../core/cues/typed';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useAttempt } from '../../hooks/useAttempt';
import { useChoreography, useOwnCues } from '../../hooks/useCues';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useServices } from '../../hooks/useServices';
import type { OwnCue } from '../../types/cues';
import type { Track } from '../../types/track';
import { clamp } from '../../utils/numbers';
import { counted } from '../../utils/text';

const LINE_HEIGHT = 22;
const MOST_LINES = 8;
const MOST_MESSAGES = 3;

const heightFor = (lines: number) => LINE_HEIGHT * (lines + 1.5);

/** A song's cues while they are being typed. `playlistId` says which release's lines stand beside them. */
export function useTypedCues(track: Track | null, playlistId = '') {
  const { cues: service } = useServices();
  const attempt = useAttempt();
  const { id = '', durationMs = 0 } = track ?? {};
  const stored = cuesText(useOwnCues(id));
  const { lines: releaseLines = [], userNote: noteFromLearn = '' } = useChoreography(id, playlistId) ?? {};
  const [edit, setEdit] = useState<{ opened: string; text: string }>();
  const text = edit?.text ?? stored;
  const { cues, problems, remarks } = useMemo(() => readCues(text, durationMs), [text, durationMs]);
  useLeaveGuard(text !== stored);
  const type = (typed: string) => setEdit({ opened: edit?.opened ?? stored, text: typed });
  return {
    ...{ text, cues, problems, releaseLines, noteFromLearn, type },
    remarks: edit ? remarks : [],
    problem: (edit && problems[0]) ?? null,
    marksMs: [...releaseLines, ...cues].map(({ startMs }) => startMs),
    add: (added: readonly OwnCue[]) => type(withCuesAdded(text, added)),
    save: () => attempt('The cues were not saved', () => track && edit && service.save(track, edit)),
  };
}

type TypedCues = ReturnType<typeof useTypedCues>;

function firstOf(messages: readonly string[]): string {
  const more = messages.length - MOST_MESSAGES;
  return [...messages.slice(0, MOST_MESSAGES), ...(more > 0 ? [`And ${more} more.`] : [])].join('\n');
}

export function CuesField({ track, typed }: { track: Track; typed: TypedCues }) {
  const { preview } = useServices();
  const input = useRef<TextInput>(null);
  const grid = useAnalysis(track)?.grid ?? null;
  const hasPlayhead = useStore(preview.store, ({ trackId }) => trackId === track.id);
  const { text, problems, remarks, releaseLines } = typed;

  // A phone leaves the cursor in the line that was last edited, where the new cue's words would go.
  const isCueNew = useRef(false);
  useEffect(() => {
    if (isCueNew.current && Platform.OS !== 'web') input.current?.setSelection(text.length, text.length);
    isCueNew.current = false;
  }, [text]);

  function cueHere() {
    isCueNew.current = true;
    typed.add([{ startMs: snapToBar(preview.positionMs(track.id) ?? 0, grid), words: '' }]);
    input.current?.focus();
  }

  const beside =
    releaseLines.length > 0 ? `, beside its release’s ${counted(releaseLines.length, 'line')}` : '';
  return (
    <View className="gap-2">
      <View className="flex-row items-end justify-between gap-2">
        <Txt look="label" aria-hidden>
          Cues
        </Txt>
        <Button label="Cue here" icon="flag-plus-outline" disabled={!hasPlayhead} onPress={cueHere} />
      </View>
      <Input
        ref={input}
        aria-label="Cues"
        placeholder={'0:15 Seated flat\n1:00 Stand and climb'}
        multiline
        invalid={problems.length > 0}
        value={text}
        onChangeText={typed.type}
        className="web:[field-sizing:content]"
        style={{
          lineHeight: LINE_HEIGHT,
          minHeight: heightFor(clamp(text.split('\n').length, 2, MOST_LINES)),
          maxHeight: heightFor(MOST_LINES),
        }}
      />
      <FieldError error={firstOf(problems)} />
      <Txt look="detail" color={remarks.length > 0 ? 'ink' : 'muted'} aria-live="polite">
        {firstOf(remarks) || `A time and words on each line. The song has them in every playlist${beside}.`}
      </Txt>
    </View>
  );
}

/** Offers the timed lines that are not cues yet, from an entry's note and from the track's note in Learn. */
export function CuesInNote({ track, note, typed }: { track: Track; note: string; typed: TypedCues }) {
  const notes = `${note}\n${typed.noteFromLearn}`;
  const timed = useMemo(() => readCues(notes, track.durationMs).cues, [notes, track]);
  const offered = atOtherTimes(timed, typed.cues)
    .map((cue) => ({ ...cue, words: cue.words.split('\n')[0] }))
    .filter(({ words }) => words);
  if (offered.length === 0) return null;
  return (
    <Callout
      tone="accent"
      icon="flag-outline"
      text={`Your notes have ${counted(offered.length, 'timed line')}.`}
    >
      <Button label="Use as cues" onPress={() => typed.add(offered)} />
    </Callout>
  );
}
