import { clientsClaim } from 'workbox-core';
import { addPlugins, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { RangeRequestsPlugin } from 'workbox-range-requests';

/** Every file of the export, filled in by the build. */
declare const APP_FILES: PrecacheEntry[];

// TypeScript cannot hold a worker's types and a page's in one project.
declare const clients: { matchAll(options: { includeUncontrolled: boolean }): Promise<unknown[]> };
declare function skipWaiting(): Promise<void>;

// Safari plays the guides only from answers that honour its ranges.
addPlugins([new RangeRequestsPlugin()]);
// Links and sign-ins add a query to the same pages.
precacheAndRoute(APP_FILES, { ignoreURLParametersMatching: [/./] });
clientsClaim();

// A new version waits until every window has closed, or until the only window says that it has just loaded.
addEventListener('message', async () => {
  if ((await clients.matchAll({ includeUncontrolled: true })).length === 1) await skipWaiting();
});
