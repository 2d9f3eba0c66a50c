import type { SignInService } from '@/services/core/contract/oauth';
import type { Issuer } from './credentials';

/** Where the user meets a service's own sign-in page. */
export interface SignInWindow {
  redirectUri: string;
  askForCode(issuer: Issuer, signal: AbortSignal): Promise<{ code: string; codeVerifier: string }>;
  close(): void;
}

/** Call it straight from the tap: a browser blocks a window that is opened after any wait. */
export type OpenSignInWindow = (service: SignInService) => SignInWindow;
