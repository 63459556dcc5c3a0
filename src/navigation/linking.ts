import type { LinkingOptions } from '@react-navigation/native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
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
  // React Native's own gives the link that first opened the app, however many have come since.
  getInitialURL: getLinkingURL,
  // A link that has been followed is forgotten, since the system can build the screen again without one.
  subscribe(follow) {
    clearInitialURL();
    const subscription = Linking.addEventListener('url', ({ url }) => {
      clearInitialURL();
      follow(url);
    });
    return () => subscription.remove();
  },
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
