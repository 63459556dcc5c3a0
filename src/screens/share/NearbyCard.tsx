import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/Row';
import { Panel } from '../../components/Section';
import type { ShareBundle } from '../../core/share/bundle';
import { useInView } from '../../hooks/share/useInView';
import { useNearbySearch, useNearbySend, type Nearby } from '../../hooks/share/useNearby';
import type { NearbyAnswer, NearbyDevice } from '../../types/share';
import { PathCard } from './PathCard';
import { Failure, Waiting } from './Status';

function Answer({ answer, name }: { answer: NearbyAnswer; name: string }) {
  switch (answer) {
    case 'accepted':
      return <Callout tone="accent" icon="check-circle" text={`${name} accepted the playlist.`} />;
    case 'declined':
      return <Callout text={`${name} declined the playlist.`} />;
    case 'busy':
      return <Callout text={`${name} is looking at another playlist. Send it again in a moment.`} />;
    case 'unreadable':
      return (
        <Callout tone="trouble" text={`${name} could not read the playlist. Its app may need an update.`} />
      );
  }
}

interface SearchProps {
  nearby: Nearby;
  /** What to offer when nobody can be reached. */
  fallback: ReactNode;
  onChoose: (device: NearbyDevice) => void;
  onRetry: () => void;
}

function Search({ nearby, fallback, onChoose, onRetry }: SearchProps) {
  const { devices, failure, overdue } = useNearbySearch(nearby);
  if (devices.length > 0) {
    return (
      <Panel>
        {devices.map((device) => (
          <Row
            key={device.name}
            icon="tablet-cellphone"
            title={device.name}
            onPress={() => onChoose(device)}
          />
        ))}
      </Panel>
    );
  }
  if (failure) {
    return (
      <Failure error={failure} onRetry={onRetry}>
        {fallback}
      </Failure>
    );
  }
  return (
    <>
      <Waiting text="Looking for devices…" />
      {overdue && (
        <Callout text="Nobody found yet. A gym’s Wi-Fi often keeps devices apart.">{fallback}</Callout>
      )}
    </>
  );
}

type NearbyCardProps = Pick<SearchProps, 'nearby' | 'fallback'> & { bundle: ShareBundle };

export function NearbyCard({ nearby, bundle, fallback }: NearbyCardProps) {
  /** Counts attempts, so that a retry starts afresh. Zero while not searching. */
  const [search, setSearch] = useState(0);
  const { sending, stopWaiting } = useNearbySend(nearby, bundle);
  const inView = useInView();

  function startSearch() {
    sending.reset();
    setSearch(search + 1);
  }

  function send(device: NearbyDevice) {
    setSearch(0);
    sending.mutate(device);
  }

  return (
    <PathCard path="Nearby" hint="To a device on the same Wi-Fi that has Receive open.">
      {sending.isSuccess && <Answer answer={sending.data} name={sending.variables.name} />}
      {sending.isError && <Failure error={sending.error}>{fallback}</Failure>}
      {sending.isPending ? (
        <>
          <Waiting text={`Waiting for ${sending.variables.name} to accept…`} />
          <Button label="Stop waiting" onPress={stopWaiting} />
        </>
      ) : search > 0 && inView ? (
        <Search key={search} nearby={nearby} fallback={fallback} onChoose={send} onRetry={startSearch} />
      ) : (
        <Button label="Send nearby" onPress={startSearch} />
      )}
    </PathCard>
  );
}
