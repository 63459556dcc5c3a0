import { useCallback, useDeferredValue, useRef, useState } from 'react';
import { View, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormScroll } from '../../components/FormScroll';
import { Page } from '../../components/Page';
import { SwitchRow } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { nameProblem } from '../../core/playlist/names';
import { summarise } from '../../core/playlist/summary';
import { useTable } from '../../hooks/useServices';
import { GuideLink } from '../guide/GuideLink';
import { EntryDialog } from './EntryDialog';
import { EntryList, useReachedCount } from './EntryList';
import { FormatsSection } from './FormatsSection';
import { MixButton } from './MixButton';
import { RunningClassNote } from './RunningClassNote';
import { SoundSection } from './SoundSection';
import { TotalBar } from './TotalBar';
import { TransitionsSection } from './TransitionsSection';
import type { PlaylistDraft } from './usePlaylistDraft';

export type EditorStep = { kind: 'add' | 'format' } | { kind: 'replace'; index: number };

interface EditorFormProps {
  editing: PlaylistDraft;
  onStep: (step: EditorStep) => void;
  onSave: () => void;
  onBack: () => void;
}

export function EditorForm({ editing, onStep, onSave, onBack }: EditorFormProps) {
  const { draft, entries, parent, change } = editing;
  const { betweenMode, breakSec, beeps, singlePlay, singlePlayContinue } = draft;
  // It changes every row, so its own field is drawn first.
  const classBpm = useDeferredValue(draft.classBpm);
  const playlists = useTable('playlists');
  const scroller = useRef<ScrollView>(null);
  const { reachedCount, onScroll } = useReachedCount();
  const [openId, setOpenId] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const nameError = nameProblem(draft, draft.name === editing.opened.name ? [] : playlists.values());
  const openIndex = entries.findIndex(({ id }) => id === openId);
  const replace = useCallback((index: number) => onStep({ kind: 'replace', index }), [onStep]);

  function onceNamed(action: () => void) {
    setTried(true);
    if (nameError) scroller.current?.scrollTo({ y: 0 });
    else action();
  }

  const isEmpty = entries.length === 0;
  const transitions = <TransitionsSection draft={draft} entries={entries} onChange={change} />;
  return (
    <Page
      title={editing.opened.name ? 'Edit playlist' : 'New playlist'}
      label={parent && `Format of ${parent.name}`}
      onBack={onBack}
      fixed
      footer={
        <TotalBar summary={summarise(draft, entries)}>
          <Button label="Save" kind="filled" onPress={() => onceNamed(onSave)} />
        </TotalBar>
      }
    >
      <FormScroll
        ref={scroller}
        onScroll={onScroll}
        scrollEventThrottle={50}
        style={{ marginHorizontal: -16 }}
      >
        <View className="gap-6 px-4 pb-6 pt-1">
          <RunningClassNote playlistId={draft.id} />
          <View className="gap-2">
            <Field
              label="Name"
              placeholder="Such as Tue Pump"
              value={draft.name}
              onChangeText={(name) => change({ name })}
              error={tried || draft.name !== '' ? nameError : null}
            />
            <Panel>
              <SwitchRow
                title="Favourite"
                hint="Shown on Start and in the widget"
                value={draft.favourite}
                onChange={(favourite) => change({ favourite })}
              />
            </Panel>
          </View>
          {!isEmpty && transitions}
          <Section label="Tracks">
            {!isEmpty && (
              <EntryList
                entries={entries}
                sources={editing.sources}
                scroller={scroller}
                reachedCount={reachedCount}
                onSwap={replace}
                onOpen={setOpenId}
                onMove={editing.move}
                {...{ betweenMode, breakSec, beeps, singlePlay, singlePlayContinue, classBpm }}
              />
            )}
            <View className="flex-row flex-wrap gap-2">
              <Button
                label="Add tracks"
                icon="plus"
                className="grow"
                onPress={() => onStep({ kind: 'add' })}
              />
              {isEmpty && !parent && <MixButton editing={editing} />}
            </View>
            {isEmpty && <Txt look="detail">A playlist needs at least one track before it can be played.</Txt>}
          </Section>
          {isEmpty && transitions}
          <SoundSection editing={editing} onOpen={setOpenId} />
          {draft.parentId === null && !isEmpty && (
            <FormatsSection parentId={draft.id} onAdd={() => onceNamed(() => onStep({ kind: 'format' }))} />
          )}
          <GuideLink guide="playlist" />
        </View>
      </FormScroll>
      {openIndex >= 0 && (
        <EntryDialog
          editing={editing}
          index={openIndex}
          onClose={() => setOpenId(null)}
          onReplace={() => {
            setOpenId(null);
            replace(openIndex);
          }}
        />
      )}
    </Page>
  );
}
