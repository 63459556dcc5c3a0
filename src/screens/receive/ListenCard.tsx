import { Callout } from '../../components/Callout';
import type { Listening } from '../../hooks/share/useListening';
import { NoNearbyCard, PathCard } from '../share/PathCard';
import { Failure, Waiting } from '../share/Status';

function Presence({ name, failure, retry }: Listening) {
  if (failure) return <Failure error={failure} onRetry={retry} />;
  return name ? <Callout icon="wifi" text={`Visible as ${name}`} /> : <Waiting text="Getting ready…" />;
}

export function ListenCard({ listening, failure }: { listening: Listening; failure: Error | null }) {
  if (!listening.supported) return <NoNearbyCard />;
  return (
    <PathCard path="Nearby" hint="Senders on the same Wi-Fi can find you while this screen is open.">
      {failure && <Failure error={failure} />}
      <Presence {...listening} />
    </PathCard>
  );
}
