import { useState } from 'react';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { FieldError } from '../../components/Field';
import { releaseNameProblem, releaseTitle } from '../../core/release/identity';
import { releaseNamed } from '../../core/release/changes/renamings';
import { useServices, useTable } from '../../hooks/useServices';
import type { Release, ReleaseName } from '../../types/release';
import { messageOf } from '../../utils/errors';
import { NameFields } from './NameFields';

export function RenameDialog({ release, onClose }: { release: Release; onClose: () => void }) {
  const { releases, preparation } = useServices();
  const [name, setName] = useState<ReleaseName>(release);
  const [failure, setFailure] = useState<string | null>(null);
  const namesake = releaseNamed(name, useTable('releases'));
  const joins = namesake && namesake.id !== release.id;

  async function save() {
    try {
      void preparation.start(await releases.rename(release.id, joins ? namesake : name));
      onClose();
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  function change(typed: ReleaseName) {
    setName(typed);
    setFailure(null);
  }

  return (
    <Dialog
      title="Rename release"
      onClose={onClose}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label={joins ? 'Join' : 'Save'} kind="filled" onPress={save} />
        </>
      }
    >
      <NameFields name={name} onChange={change} />
      <FieldError error={releaseNameProblem(name) ?? failure} />
      {joins && (
        <Callout
          tone="accent"
          text={`You have ${releaseTitle(namesake)} already. The two will be joined, and your own notes and edits kept.`}
        />
      )}
    </Dialog>
  );
}
