import { Asset } from 'expo-asset';
import { Row } from '../../src/components/Row';
import { useAttempt } from '../../src/hooks/useAttempt';
import { useServices } from '../../src/hooks/useServices';

const FILES: Record<string, number> = {
  'TEMPO8.mp4': require('./demo/TEMPO 8/TEMPO8.mp4'),
  'TEMPO8ChoreographyNotes.pdf': require('./demo/TEMPO 8/TEMPO8ChoreographyNotes.pdf'),
  '01 First Light.m4a': require('./demo/TEMPO 8/Music/01 First Light.m4a'),
  '02 Heavy Weather.m4a': require('./demo/TEMPO 8/Music/02 Heavy Weather.m4a'),
  '03 Cafe Neon.m4a': require('./demo/TEMPO 8/Music/03 Cafe Neon.m4a'),
  '04 Last Mile.m4a': require('./demo/TEMPO 8/Music/04 Last Mile.m4a'),
};

const demoFiles = () =>
  Promise.all(
    Object.entries(FILES).map(async ([name, asset]) => {
      const content = await (await fetch(Asset.fromModule(asset).uri)).blob();
      return { name, folder: 'TEMPO 8', size: content.size, content };
    }),
  );

export function DemoReleaseRow() {
  const { releases, preparation, notify } = useServices();
  const attempt = useAttempt();

  async function load() {
    await releases.read(await demoFiles());
    const [id] = await releases.save();
    const { failure, problems } = releases.store.getState();
    if (!id || problems.length > 0) throw new Error(failure ?? problems[0].message);
    await preparation.start(id);
    notify({
      tone: 'success',
      title: 'Demo release loaded',
      detail: 'TEMPO 8 is in Learn and in Playlists.',
    });
  }

  return (
    <Row
      icon="school-outline"
      title="Load demo release"
      hint="Four short tracks with a video and notes, imported and prepared"
      onPress={() => attempt('The demo release could not be loaded', load)}
    />
  );
}
