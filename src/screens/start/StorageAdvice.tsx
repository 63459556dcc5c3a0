import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Row } from '../../components/Row';
import { Panel } from '../../components/Section';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices, useSetting } from '../../hooks/useServices';
import { useStorageOutlook } from '../../hooks/useStorageOutlook';
import { InstallSteps } from './InstallSteps';

const RISKS = {
  safari: 'Or Safari erases your music and work after a week away.',
  'low-disk': 'Or this browser may erase your music and work when space runs low.',
};

/** Says when a browser cannot store files, or may not keep them. Settings shows it even once it is closed. */
export function StorageAdvice({ closable = false }) {
  const { settings } = useServices();
  const attempt = useAttempt();
  const { lack, risk } = useStorageOutlook();
  const closed = useSetting('installAdviceClosed');
  const [showsSteps, setShowsSteps] = useState(false);
  const close = () =>
    attempt('The setting was not saved', () => settings.change({ installAdviceClosed: true }));

  if (lack) return <Callout tone="trouble" text={lack} />;
  if (!risk || (closable && closed)) return null;
  return (
    <Panel>
      <View className="flex-row items-center">
        <View className="flex-1">
          <Row title="Install the app" hint={RISKS[risk]} onPress={() => setShowsSteps(true)} />
        </View>
        {closable && <IconButton label="Not now" icon="close" color="muted" onPress={close} />}
        {showsSteps && <InstallSteps inSafari={risk === 'safari'} onClose={() => setShowsSteps(false)} />}
      </View>
    </Panel>
  );
}
