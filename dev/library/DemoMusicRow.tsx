import { Row } from '../../src/components/Row';
import { useAttempt } from '../../src/hooks/useAttempt';
import { useServices } from '../../src/hooks/useServices';
import { demoTracks } from './demoTracks';

const demoFiles = () =>
  demoTracks().map(({ name, bytes }) => ({
    name,
    folder: '',
    size: bytes.length,
    content: new Blob([bytes as BlobPart]),
  }));

export function DemoMusicRow() {
  const { library } = useServices();
  const attempt = useAttempt();
  return (
    <Row
      icon="music-note-plus"
      title="Load demo music"
      hint="Five short synthesised tracks, imported into the Library"
      onPress={() =>
        attempt('The demo music could not be loaded', () => library.importFiles(demoFiles(), 'local'))
      }
    />
  );
}
