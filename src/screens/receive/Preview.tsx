import { useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { Panel, Section } from '../../components/Section';
import { matchesOf } from '../../core/library/match';
import { resolveEntries } from '../../core/playlist/resolve';
import type { ShareBundle } from '../../core/share/bundle';
import { toPlaylist } from '../../core/share/convert';
import { useTieQuestion } from '../../hooks/share/useTieQuestion';
import { useAttempt } from '../../hooks/useAttempt';
import { useMusic } from '../../hooks/useEntries';
import { useServices } from '../../hooks/useServices';
import type { Track } from '../../types/track';
import { Summary } from '../share/Summary';
import { PreviewRow } from './PreviewRow';

const FIRST_SCREENFUL = 16;

interface PreviewProps {
  bundle: ShareBundle;
  onAccepted: () => void;
  onDecline: () => void;
}

export function Preview({ bundle, onAccepted, onDecline }: PreviewProps) {
  const { share, notify } = useServices();
  const attempt = useAttempt();
  const ask = useTieQuestion();
  const library = useMusic();
  const [chosen, setChosen] = useState<Record<number, Track | undefined>>({});
  const [saving, setSaving] = useState(false);

  const { entries } = bundle.playlist;
  const matches = useMemo(() => entries.map((entry) => matchesOf(entry, library)), [entries, library]);
  const trackIds = matches.map((best, index) => (best.length > 1 ? chosen[index] : best.at(0))?.id ?? null);
  const playlist = toPlaylist(bundle, trackIds);
  const shown = resolveEntries(playlist, library).slice(0, useDeferredValue(Infinity, FIRST_SCREENFUL));
  const found = matches.filter((best) => best.some((track) => !track.missing)).length;
  const openTie = matches.findIndex((best, index) => best.length > 1 && !chosen[index]);

  const choose = (index: number) =>
    ask(entries[index], matches[index], (track) => setChosen({ ...chosen, [index]: track }));

  async function accept() {
    if (openTie >= 0) return choose(openTie);
    setSaving(true);
    const saved = await attempt('The playlist was not saved', async () => {
      const name = await share.accept(bundle, trackIds);
      notify({ tone: 'success', title: `Added “${name}”` });
    });
    if (saved) onAccepted();
    else setSaving(false);
  }

  return (
    <Page
      title="Preview"
      onBack={() => saving || onDecline()}
      footer={
        <View className="flex-row gap-2">
          <Button label="Decline" className="flex-1" disabled={saving} onPress={onDecline} />
          <Button label="Accept" kind="filled" className="flex-1" busy={saving} onPress={accept} />
        </View>
      }
    >
      <Summary playlist={playlist} />
      {found < entries.length && (
        <Callout text="Missing tracks stay in the playlist, and link up when you import their music." />
      )}
      <Section label={`${found} of ${entries.length} in your library`}>
        <Panel>
          {shown.map((entry, index) => (
            <PreviewRow
              key={index}
              number={index + 1}
              entry={entry}
              playlist={playlist}
              onChoose={matches[index].length > 1 ? () => choose(index) : undefined}
            />
          ))}
        </Panel>
      </Section>
    </Page>
  );
}
