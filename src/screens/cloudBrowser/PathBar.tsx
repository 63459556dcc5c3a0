import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { pathNames, parentOf } from '../../core/cloud/paths';
import { CLOUD_LOOKS } from '../../hooks/cloud/useCloudConnection';
import type { CloudId } from '../../types/cloud';

export interface FolderPlace {
  id: CloudId;
  folder: string;
  onOpen: (folder: string) => void;
}

export function PathBar({ id, folder, onOpen }: FolderPlace) {
  const names = [CLOUD_LOOKS[id].name, ...pathNames(folder)];
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        label="Up one folder"
        icon="arrow-up"
        kind="outlined"
        size={44}
        disabled={!folder}
        onPress={() => onOpen(parentOf(folder))}
      />
      <View className="flex-1">
        <Txt look="row" numberOfLines={1}>
          {names.at(-1)}
        </Txt>
        {!!folder && (
          <Txt look="detail" numberOfLines={1} ellipsizeMode="head">
            {names.slice(0, -1).join(' / ')}
          </Txt>
        )}
      </View>
    </View>
  );
}
