import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Overlay } from '../../components/Dialog';
import { Txt } from '../../components/Txt';

const LARGEST = 560;
const QUIET_MODULES = 4;
/** A little under the true figure at level L, so the margin errs on the wide side. */
const MODULES_PER_LETTER = 7;

function Code({ code }: { code: string }) {
  const [size, setSize] = useState(0);
  const quietZone = (QUIET_MODULES * size) / Math.sqrt(code.length * MODULES_PER_LETTER);
  return (
    <View
      className="flex-1 items-center justify-center self-stretch"
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height, LARGEST))}
    >
      {size > 0 && (
        <View accessible role="img" aria-label="QR code" className="overflow-hidden rounded-lg">
          <QRCode value={code} size={size} ecl="L" quietZone={quietZone} />
        </View>
      )}
    </View>
  );
}

export function CodeOverlay({ name, code, onClose }: { name: string; code: string; onClose: () => void }) {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const landscape = width > height;
  return (
    <Overlay title={`QR code for ${name}`} onClose={onClose}>
      <View
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
      >
        <View className={`flex-1 items-center gap-4 p-4 ${landscape ? 'flex-row' : ''}`}>
          <Code code={code} />
          <View className={`max-w-[460px] gap-2 ${landscape ? 'w-2/5' : 'w-full'}`}>
            <Txt look="heading" role="heading" numberOfLines={2} className="text-center">
              {name}
            </Txt>
            <Txt color="muted" className="mb-2 text-center">
              On the other device, open Playlists, then Receive, and scan this code.
            </Txt>
            <Button label="Done" onPress={onClose} />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
