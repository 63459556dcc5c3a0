import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RowList } from '../../components/RowList';
import { Txt } from '../../components/Txt';
import { suits } from '../../core/cloud/purposes';
import { useCloudFolder } from '../../hooks/cloud/useCloudFolder';
import { useSelection } from '../../hooks/useSelection';
import type { CloudChoice, CloudItem, CloudPurpose } from '../../types/cloud';
import { counted, listText } from '../../utils/text';
import { ItemRow } from './ItemRow';
import { ListingState } from './ListingState';
import { PathBar, type FolderPlace } from './PathBar';

const MOST_NAMED = 10;

/** Music can lie among them under an unusual name, so none is passed over in silence. */
function OtherFiles({ files }: { files: CloudItem[] }) {
  if (files.length === 0) return null;
  const names = files.map(({ name }) => name);
  return <Txt look="detail" className="py-2">{`Not taken for music: ${listText(names, MOST_NAMED)}`}</Txt>;
}

interface FolderContentsProps extends FolderPlace {
  purpose: CloudPurpose;
  onImport: (choice: CloudChoice) => void;
}

export function FolderContents({ purpose, onImport, ...place }: FolderContentsProps) {
  const { id, folder, onOpen } = place;
  const listing = useCloudFolder(id, folder);
  const { ticked, toggle } = useSelection();
  const items = listing.data?.filter((item) => suits(purpose, item));
  const others = <OtherFiles files={listing.data?.filter((item) => !suits(purpose, item)) ?? []} />;

  return (
    <>
      <PathBar {...place} />
      {!items && <ListingState id={id} listing={listing} />}
      {items?.length === 0 && (
        <EmptyState
          icon="folder-open-outline"
          title={purpose === 'music' ? 'No music here' : 'Nothing here'}
          text="Put your files in this folder, or look in another."
        >
          <Button label="Look again" busy={listing.isFetching} onPress={listing.refetch} />
          {others}
        </EmptyState>
      )}
      {!!items?.length && (
        <>
          <View className="flex-1">
            <RowList
              data={items}
              extraData={ticked}
              ListFooterComponent={others}
              keyExtractor={({ path }) => path}
              renderItem={({ item }) => (
                <ItemRow
                  item={item}
                  ticked={ticked.has(item.path)}
                  onTick={() => toggle([item.path])}
                  onOpen={() => onOpen(item.path)}
                />
              )}
            />
          </View>
          <Button
            label={ticked.size > 0 ? `Import ${counted(ticked.size, 'item')}` : 'Import this folder'}
            kind="filled"
            icon="download"
            className="mb-3"
            onPress={() =>
              onImport({
                source: id,
                folder,
                items: items.filter(({ path }) => ticked.size === 0 || ticked.has(path)),
              })
            }
          />
        </>
      )}
    </>
  );
}
