import { shareAsync } from 'expo-sharing';
import type { SharePorts } from '../../../ports/share';
import { commonSharePorts } from '../../common/share';
import { prepareScanner } from './scanner';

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
  return {
    ...commonSharePorts,
    prepareScanner,
    handOverFile: download,
    openShareSheet: 'share' in navigator ? openShareSheet : undefined,
    onUncaughtError(listener) {
      addEventListener('error', ({ error }) => listener(error));
      addEventListener('unhandledrejection', (event) => event.defaultPrevented || listener(event.reason));
    },
  };
}
