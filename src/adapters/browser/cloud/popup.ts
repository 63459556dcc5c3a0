import { UserError } from '../../../utils/errors';
import type { Provider } from '../../common/cloud/account';
import { signIn } from '../../common/cloud/signIn';

let giveUp: (() => void) | undefined;

/**
 * Opens at once, while the browser still counts the click. The return page reports over a channel:
 * sign-in pages cut the tie to their opener, and expo-web-browser would put the token in localStorage.
 */
function openPopup(): (url: string) => Promise<string | null> {
  giveUp?.();
  const popup = window.open('', '_blank', 'popup,width=520,height=680');
  if (!popup) throw new UserError('The browser blocked the sign-in window. Allow pop-ups for this page.');

  return (url) =>
    new Promise((resolve) => {
      const channel = new BroadcastChannel('eightahead.sign-in');
      const finish = (returnUrl: string | null) => {
        channel.close();
        resolve(returnUrl);
      };
      giveUp = () => finish(null);
      // Every tab hears every answer.
      const ownState = `state=${new URL(url).searchParams.get('state')}`;
      channel.onmessage = ({ data }: MessageEvent<string>) => data.includes(ownState) && finish(data);
      popup.location.replace(url);
    });
}

export function signInByPopup(provider: Provider, clientId: string, responseType?: 'token') {
  const redirectUri = `${location.origin}/signed-in.html`;
  return signIn(provider, { clientId, redirectUri, responseType, showPage: openPopup() });
}
