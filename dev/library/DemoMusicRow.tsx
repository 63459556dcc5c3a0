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

const CUES = '0:00 Seated flat\n0:08 Stand and climb\nHips back, chest up\n0:16 Jumps x8\n0:24 Sprint';

export function DemoMusicRow() {
  const { library, cues } = useServices();
  const attempt = useAttempt();
  async function load() {
    const [first] = await library.importFiles(demoFiles(), 'local');
    if (first && 'track' in first) await cues.save(first.track, { opened: '', text: CUES });
  }
  return (
    <Row
      icon="music-note-plus"
      title="Load demo music"
      hint="Five short synthesised tracks for the Library. First Light has cues"
      onPress={() => attempt('The demo music could not be loaded', load)}
    />
  );
}
