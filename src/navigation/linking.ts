import type { LinkingOptions } from '@react-navigation/native';
import { Linking, Platform } from 'react-native';
import { APP_PREFIX } from '../core/share/links';
import type { Routes } from './routes';

const START = { name: 'Start' };

/** `target` is what follows `eightahead://`. */
function routeFor(target: string) {
  const [, kind, id] = /^\/?(play|share|qr)\b\/?([\w-]+)?/.exec(target) ?? [];
  if (kind === 'play') return { name: 'Player', params: { playlistId: id } };
  return kind && id ? { name: 'Receive', params: { link: `${APP_PREFIX}${kind}/${id}` } } : undefined;
}

const shared = { prefixes: [APP_PREFIX], config: { initialRouteName: 'Start' as const, screens: {} } };

const phone: LinkingOptions<Routes> = {
  ...shared,
  // The navigator's own gives up after 150 ms, which a cold start can outlast.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath(path) {
    const route = routeFor(path);
    return route && { routes: [START, route] };
  },
};

// The address never changes, so any static server will do and a reload lands on Start.
const browser: LinkingOptions<Routes> = {
  ...shared,
  getPathFromState: () => location.pathname,
  getStateFromPath(path) {
    const route = routeFor(new URL(path, location.origin).searchParams.get('open') ?? '');
    return { routes: route ? [START, route] : [START] };
  },
};

export const linking = Platform.OS === 'web' ? browser : phone;
