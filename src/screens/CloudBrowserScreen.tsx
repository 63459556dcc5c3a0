import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../components/Button';
import { Chips } from '../components/Chips';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { pathNames, parentOf } from '../core/cloud/paths';
import { CLOUD_LOOKS } from '../hooks/cloud/useCloudConnection';
import { useCloudImport } from '../hooks/cloud/useCloudImport';
import { useServices, useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import type { CloudId } from '../types/cloud';
import { FolderContents } from './cloudBrowser/FolderContents';
import { ImportOutcome } from './cloudBrowser/ImportOutcome';
import { JobView } from './jobs/JobView';

export function CloudBrowserScreen({ navigation, route }: ScreenProps<'CloudBrowser'>) {
  const { purpose, releaseId } = route.params;
  const { available } = useServices().cloud;
  const connections = useTable('connections');
  const { kind, running, complete, outcome, start, cancel, dismiss } = useCloudImport(route.params);

  const connected = available.flatMap((each) => connections.get(each) ?? []);
  const [place, setPlace] = useState<{ id?: CloudId; folder?: string }>({});
  const { id, folderPath } = connected.find((each) => each.id === place.id) ?? connected.at(0) ?? {};
  const home = folderPath ?? '';
  const folder = place.folder ?? home;
  const open = (next: string) => setPlace({ id, folder: next });
  const isBelowHome = pathNames(folder).length > pathNames(home).length;

  usePreventRemove(isBelowHome && !running, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') open(parentOf(folder));
    else navigation.dispatch(action);
  });

  useEffect(() => {
    if (!complete) return;
    const leave = () =>
      purpose === 'music' ? navigation.popTo('Library') : navigation.popTo('ReleaseImport', { releaseId });
    // The Player may have been opened on top in the meantime, and must not be closed under the user.
    if (!navigation.isFocused()) return navigation.addListener('focus', leave);
    leave();
  }, [complete, purpose, releaseId, navigation]);

  return (
    <Page
      label={purpose === 'music' ? 'Import music' : 'Import release'}
      title="Cloud folders"
      onBack={navigation.goBack}
      footer={running && <Button label="Cancel" onPress={cancel} />}
      fixed
    >
      {running && <JobView kind={kind} />}
      {outcome && <ImportOutcome outcome={outcome} onClose={dismiss} />}
      {id ? (
        // Hidden and not removed, so that the ticks are still there after a cancel or a failure.
        <View className="flex-1 gap-3" style={running && { display: 'none' }}>
          {connected.length > 1 && (
            <ScrollView horizontal className="shrink-0 grow-0">
              <Chips
                label="Service"
                options={connected.map((each) => ({ value: each.id, label: CLOUD_LOOKS[each.id].name }))}
                value={id}
                onChange={(chosen) => setPlace({ id: chosen })}
              />
            </ScrollView>
          )}
          <FolderContents
            key={`${id}/${folder}`}
            id={id}
            folder={folder}
            purpose={purpose}
            onOpen={open}
            onImport={start}
          />
        </View>
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title="No cloud connected"
          text="Connect a service in Settings to import from its folders."
        >
          <Button label="Open Settings" kind="filled" onPress={() => navigation.navigate('Settings')} />
        </EmptyState>
      )}
    </Page>
  );
}
