import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, SwitchRow } from '../../src/components/Row';
import { Panel, Section } from '../../src/components/Section';
import { EMPTY_WIDGET, playLink } from '../../src/core/companions/playlists';
import { APP_PREFIX } from '../../src/core/share/links';
import { useTicking } from '../../src/hooks/useClass';
import { GlanceCard } from './GlanceCard';
import { setWithholding, useTold } from './standIns';
import { WatchPanel } from './WatchPanel';

/** Hands a link to the running app, as a phone does, without loading the page again. */
function openLink(link: string) {
  history.pushState(null, '', `?open=${link.slice(APP_PREFIX.length)}`);
  dispatchEvent(new PopStateEvent('popstate'));
}

function ActivityPanel() {
  const { activity, withholding } = useTold();
  const shown = useTicking((now) => (activity && now >= activity.staleAt ? 'stale' : 'current'));
  return (
    <Panel>
      {activity ? (
        <GlanceCard glance={activity[shown]} />
      ) : (
        <Row title="Not showing" hint="It starts with a class." />
      )}
      <SwitchRow
        title="Withhold updates"
        hint="As iOS may on a locked phone"
        value={withholding}
        onChange={setWithholding}
      />
    </Panel>
  );
}

function WidgetPanel() {
  const favourites = useTold((told) => told.favourites);
  return (
    <Panel>
      {favourites.length === 0 && <Row title={EMPTY_WIDGET.title} hint={EMPTY_WIDGET.text} />}
      {favourites.map(({ id, name, detail }) => (
        <Row key={id} title={name} hint={detail} onPress={() => openLink(playLink(id))} />
      ))}
    </Panel>
  );
}

const Surface = ({ label, children }: { label: string; children: ReactNode }) => (
  <View role="group" aria-label={label}>
    <Section label={label}>{children}</Section>
  </View>
);

export function CompanionsPanel() {
  return (
    <>
      <Surface label="Live activity">
        <ActivityPanel />
      </Surface>
      <Surface label="Watch">
        <WatchPanel />
      </Surface>
      <Surface label="Widget">
        <WidgetPanel />
      </Surface>
    </>
  );
}
