import type { SignInService } from '@/services/core/contract/oauth';
import type { Issuer } from './credentials';

/** Where the user meets a service's own sign-in page. */
export interface SignInWindow {
  redirectUri: string;
  /** With a `relayUri`, the service sends its answer there, and that page hands it on to `redirectUri`. */
  askForCode(
    issuer: Issuer,
    signal: AbortSignal,
    relayUri?: string,
  ): Promise<{ code: string; codeVerifier: string }>;
  close(): void;
}

/** Call it straight from the tap: a browser blocks a window that is opened after any wait. */
export type OpenSignInWindow = (service: SignInService) => SignInWindow;
