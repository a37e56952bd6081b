import type { TokenResponse } from '../../src/features/auth';
import { OAuthClient } from './OAuthClient';

const POLL_INTERVAL_MS = 100;

function readLocation(popup: Window): string {
  try {
    return popup.location.href;
  } catch {
    // The location is unreadable while the popup shows the provider's origin.
    return '';
  }
}

/** Resolves to undefined if the user closes `popup`. */
async function waitForRedirect(
  popup: Window,
  redirectUri: string,
): Promise<URL | undefined> {
  while (!popup.closed) {
    const location = readLocation(popup);
    if (location.startsWith(redirectUri)) {
      return new URL(location);
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return undefined;
}

export class PopupAuthorizationClient extends OAuthClient {
  async authorizeUser(): Promise<TokenResponse | undefined> {
    const redirectUri = `${window.location.origin}/callback.html`;
    // Opened before any request, while the click still permits a popup.
    const popup = window.open('', '_blank', 'popup,width=420,height=640');
    if (!popup) {
      throw new Error('The browser blocked the sign-in popup');
    }
    try {
      return await this.runCodeFlow(redirectUri, authorizationUrl => {
        popup.location.assign(authorizationUrl);
        return waitForRedirect(popup, redirectUri);
      });
    } finally {
      popup.close();
    }
  }
}
