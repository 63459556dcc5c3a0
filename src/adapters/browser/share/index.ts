import { shareAsync } from 'expo-sharing';
import type { SharePorts } from '../../../ports/share';
import { commonSharePorts } from '../../common/share';
import { prepareScanner } from './scanner';

const AFTER_START_MS = 2000;

async function openShareSheet(url: string) {
  try {
    await shareAsync(url);
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) throw error;
  }
}

async function download(name: string, json: string) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}

export function createSharePorts(): SharePorts {
  // Fetched ahead, since the network may be gone by the time of a scan.
  setTimeout(() => prepareScanner().catch(() => {}), AFTER_START_MS);

  return {
    ...commonSharePorts,
    prepareScanner,
    handOverFile: download,
    openShareSheet: 'share' in navigator ? openShareSheet : undefined,
    onUncaughtError(listener) {
      addEventListener('error', ({ error }) => listener(error));
      addEventListener('unhandledrejection', ({ reason }) => listener(reason));
    },
  };
}
