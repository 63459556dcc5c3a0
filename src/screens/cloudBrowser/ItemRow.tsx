import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { sizeText } from '../../core/cloud/sizeText';
import type { CloudItem } from '../../types/cloud';
import { withBothEnds } from '../../utils/text';

interface ItemRowProps {
  item: CloudItem;
  ticked: boolean;
  onTick: () => void;
  onOpen: () => void;
}

const PART = 'flex-row items-center gap-3 py-2 active:opacity-60';

/** A tap ticks a file. It opens a folder, which is ticked by its box alone. */
export function ItemRow({ item: { name, isFolder, size }, ticked, onTick, onOpen }: ItemRowProps) {
  const words = (
    <>
      <Icon name={isFolder ? 'folder' : 'file-outline'} color="muted" />
      <View className="flex-1">
        <Txt look="row">{withBothEnds(name)}</Txt>
        {!isFolder && <Txt look="detail">{sizeText(size)}</Txt>}
      </View>
    </>
  );
  return (
    <View
      className={`mb-2 min-h-[62px] flex-row rounded-xl border ${ticked ? 'border-accent bg-accent-wash' : 'border-hairline bg-panel'}`}
    >
      <Pressable
        role="checkbox"
        aria-label={name}
        aria-checked={ticked}
        onPress={onTick}
        className={`${PART} px-3 ${isFolder ? '' : 'flex-1'}`}
      >
        <Icon
          name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={ticked ? 'accent' : 'muted'}
        />
        {!isFolder && words}
      </Pressable>
      {isFolder && (
        <Pressable role="button" aria-label={name} onPress={onOpen} className={`${PART} flex-1 pr-3`}>
          {words}
          <Icon name="chevron-right" color="muted" />
        </Pressable>
      )}
    </View>
  );
}
