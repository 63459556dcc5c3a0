import { useStore } from 'zustand';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { useServices } from '../../hooks/useServices';
import type { WatchStatus } from '../../types/companions';

const WATCH_HINTS: Record<WatchStatus, string> = {
  unsupported: 'Not on this device. The watch app works with EightAhead on an iPhone.',
  unpaired: 'No watch is paired with this iPhone.',
  paired: 'Not installed. Add EightAhead in the Watch app on this iPhone.',
  installed: 'Installed. Open it on the watch for each class, to feel the heads-up.',
  connected: 'Shows time left and vibrates at the heads-up.',
};

export function WatchSection() {
  const { watchStatus, hasWidget } = useServices().companions;
  const status = useStore(watchStatus);
  const widgetHint = hasWidget
    ? 'Shows four favourites. Touch and hold the home screen to add it.'
    : 'Not in a browser. The widget and the live activity come with the phone app.';
  return (
    <Section label="Watch and widget">
      <Panel>
        <Row title="Apple Watch" icon="watch-variant" hint={WATCH_HINTS[status]}>
          {status === 'connected' && <Badge text="Connected" tone="accent" />}
        </Row>
        <Row title="Home-screen widget" icon="widgets-outline" hint={widgetHint} />
      </Panel>
    </Section>
  );
}
