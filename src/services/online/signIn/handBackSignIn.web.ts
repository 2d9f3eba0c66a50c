import { colors } from '@/config/theme';
import { hasOwnServer } from '../../address/appUrl.web';

export const SIGN_IN_CHANNEL = 'sign-in';

/** In a sign-in popup that has come back, gives the answer to the app's tab and closes. True if it did. */
export function handBackSignIn(): boolean {
  const { href, origin, pathname, search } = window.location;
  const isAnswer = hasOwnServer() ? pathname.startsWith('/oauth/') : new URLSearchParams(search).has('state');
  if (!isAnswer) return false;

  new BroadcastChannel(SIGN_IN_CHANNEL).postMessage(href);
  // Browsers keep a framed app's channels apart from those of its popups.
  (window.opener as Window | null)?.postMessage(href, origin);
  window.history.replaceState(null, '', pathname);
  // A window that was opened from an email cannot close itself.
  const note = Object.assign(document.createElement('p'), {
    textContent: 'You can close this window and go back to the app.',
  });
  Object.assign(note.style, { margin: '40px', color: colors.text, font: '18px system-ui' });
  document.body.style.background = colors.ground;
  document.body.replaceChildren(note);
  window.close();
  return true;
}
