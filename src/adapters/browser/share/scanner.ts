import { Asset } from 'expo-asset';
import readerAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import { UserError } from '../../../utils/errors';

/** Hands expo-camera's QR reader its WebAssembly from our own build. Left alone, it would ask a CDN. */
async function loadReader(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  const response = await fetch(Asset.fromModule(readerAsset).uri);
  if (!response.ok) throw new Error(response.statusText);
  prepareZXingModule({ overrides: { wasmBinary: await response.arrayBuffer() } });
}

let loading: Promise<void> | undefined;

export const prepareScanner = () =>
  (loading ??= loadReader().catch(() => {
    loading = undefined;
    throw new UserError('The QR reader has not been loaded yet. Go online once and try again.');
  }));
