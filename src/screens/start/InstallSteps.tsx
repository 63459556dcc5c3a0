import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Txt } from '../../components/Txt';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices, useTable } from '../../hooks/useServices';

const ADD_FROM_SAFARI = 'Choose Share, then Add to Home Screen. On a Mac, choose File, then Add to Dock.';

const STEPS = {
  other: [
    'Choose Install in the browser’s address bar or menu. All that you have here comes along.',
    'If there is no such choice, allow persistent storage when the browser asks during an import.',
  ],
  safari: [ADD_FROM_SAFARI, 'Open EightAhead from its new icon, and import your music there.'],
  safariWithWork: [
    'Save a backup first, because the installed app may start empty.',
    ADD_FROM_SAFARI,
    'Open EightAhead from its new icon. In Settings, choose Restore a backup. The Library then lists the music to import again.',
  ],
};

export function InstallSteps({ inSafari, onClose }: { inSafari: boolean; onClose: () => void }) {
  const { backup } = useServices();
  const attempt = useAttempt();
  const saveBackup = () => attempt('The backup was not saved', backup.save);
  const hasWork = useTable('playlists').size + useTable('releases').size + useTable('tracks').size > 0;
  const needsBackup = inSafari && hasWork;
  const steps = STEPS[needsBackup ? 'safariWithWork' : inSafari ? 'safari' : 'other'];
  return (
    <Dialog title="Install EightAhead" onClose={onClose} actions={<Button label="Close" onPress={onClose} />}>
      {steps.map((step, index) => (
        <View key={step} className="flex-row gap-3">
          <Txt look="row" color="accent" className="w-3">
            {index + 1}
          </Txt>
          <View className="flex-1 gap-3">
            <Txt>{step}</Txt>
            {needsBackup && index === 0 && (
              <Button label="Save a backup" icon="content-save-outline" kind="filled" onPress={saveBackup} />
            )}
          </View>
        </View>
      ))}
    </Dialog>
  );
}
