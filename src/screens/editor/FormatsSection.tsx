import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Panel, Section } from '../../components/Section';
import { formatsOf } from '../../core/playlist/formats';
import { summarise, warningsOf } from '../../core/playlist/summary';
import { useEntries } from '../../hooks/useEntries';
import { useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { Playlist } from '../../types/playlist';

function FormatRow({ format }: { format: Playlist }) {
  const navigation = useNavigation<Navigation>();
  const summary = summarise(format, useEntries(format));
  const warnings = warningsOf(summary);
  return (
    <Row
      title={format.name}
      hint={[summary.size, ...warnings].join(' · ')}
      hintColor={warnings.length > 0 ? 'trouble' : undefined}
      onPress={() => navigation.push('Editor', { playlistId: format.id })}
    />
  );
}

export function FormatsSection({ parentId, onAdd }: { parentId: string; onAdd: () => void }) {
  const formats = formatsOf(parentId, useTable('playlists').values()).filter((format) => !format.archived);
  return (
    <Section label="Shorter formats">
      {formats.length > 0 && (
        <Panel>
          {formats.map((format) => (
            <FormatRow key={format.id} format={format} />
          ))}
        </Panel>
      )}
      <Button label="Add format" icon="timer-outline" onPress={onAdd} />
    </Section>
  );
}
