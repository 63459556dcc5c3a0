import { Camera, CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useCall } from '../../hooks/share/useCall';
import { useInView } from '../../hooks/share/useInView';
import type { Opening } from '../../hooks/share/useReceiving';
import { useServices } from '../../hooks/useServices';
import { UserError } from '../../utils/errors';
import { PathCard } from '../share/PathCard';
import { Failure, Waiting } from '../share/Status';

const NO_CAMERA = 'EightAhead cannot use the camera. To scan, allow it in this device’s settings.';

function Viewfinder({ onCode, onFailure }: { onCode: (text: string) => void; onFailure: () => void }) {
  const height = Math.min(360, useWindowDimensions().height / 2);
  // The camera reports a code again and again while it is in sight.
  const last = useRef<string>(null);
  return (
    <View
      accessible
      role="img"
      aria-label="Camera view"
      className="w-full max-w-[480px] self-center overflow-hidden rounded-[10px] bg-page"
      style={{ height }}
    >
      <CameraView
        style={{ flex: 1 }}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onMountError={onFailure}
        onBarcodeScanned={({ data }) => {
          if (data !== last.current) onCode(data);
          last.current = data;
        }}
      />
    </View>
  );
}

export function ScanCard({ opening, onUseLink }: { opening: Opening; onUseLink: () => void }) {
  const { prepareScanner } = useServices().share;
  const inView = useInView();
  const [broken, setBroken] = useState(false);
  const camera = useCall<void, void>(async () => {
    setBroken(false);
    if (!(await Camera.requestCameraPermissionsAsync()).granted) throw new UserError(NO_CAMERA);
    await prepareScanner?.();
  });
  const problem = broken ? 'The camera could not start. Another app may be using it.' : camera.error?.message;

  function stop() {
    camera.reset();
    opening.reset();
  }

  return (
    <PathCard path="QR code" hint="Point the camera at the sender’s screen.">
      {problem !== undefined && (
        <Callout tone="trouble" icon="camera-off-outline" text={problem}>
          <Button label="Open link instead" onPress={onUseLink} />
        </Callout>
      )}
      {camera.isSuccess && !broken && inView ? (
        <>
          <Viewfinder onCode={opening.open} onFailure={() => setBroken(true)} />
          {opening.error && <Failure error={opening.error} onRetry={opening.retry} />}
          {opening.busy && <Waiting text="Opening…" />}
          <Button label="Stop scanning" onPress={stop} />
        </>
      ) : (
        <Button label="Scan QR code" kind="filled" busy={camera.isPending} onPress={camera.mutate} />
      )}
    </PathCard>
  );
}
