import { megabytes } from '@/config/megabytes';

/** Something online went wrong. The message says what happened and what to do next, and is fit to show. */
export abstract class OnlineFailure extends Error {}

export class Offline extends OnlineFailure {
  constructor(serviceName: string) {
    super(`You're offline, or ${serviceName} is out of reach. Check your connection, then retry.`);
  }
}

export class Stalled extends OnlineFailure {
  constructor(serviceName: string) {
    super(`The connection to ${serviceName} stalled. Retry when the signal is better.`);
  }
}

export class Cancelled extends OnlineFailure {
  constructor() {
    super('Cancelled.');
  }
}

export class SignInNeeded extends OnlineFailure {
  constructor(serviceName: string) {
    super(`You were signed out of ${serviceName}. Sign in again, then retry.`);
  }
}

export class SignInFailed extends OnlineFailure {}

export class RateLimited extends OnlineFailure {
  constructor(serviceName: string, waitMs: number | null) {
    const minutes = waitMs === null ? null : Math.ceil(waitMs / 60_000);
    const wait = minutes === null ? 'a few minutes' : minutes <= 1 ? 'a minute' : `${minutes} minutes`;
    super(`Too many tries for ${serviceName} just now. Retry in ${wait}.`);
  }
}

/** The service is broken, or what answered is not the service. */
export class ServiceFault extends OnlineFailure {
  constructor(serviceName: string) {
    super(`Something went wrong at ${serviceName}. Retry in a little while.`);
  }
}

/** The service understood and said no, so the same call will fail again. */
export class Refused extends OnlineFailure {
  constructor(
    reason: string,
    readonly status?: number,
  ) {
    super(reason);
  }
}

/** The service's operator has removed it, and will not take it again. */
export class TakenDown extends Refused {}

export class TooLarge extends Refused {}

export const tooLargeMessage = (sizeBytes: number, maxBytes: number, serviceName: string): string =>
  `This recording is too large: it is ${megabytes(sizeBytes)}, and ${serviceName} takes at most ${megabytes(maxBytes)}.`;

export function checkSize(sizeBytes: number, maxBytes: number, serviceName: string): void {
  if (sizeBytes > maxBytes) throw new TooLarge(tooLargeMessage(sizeBytes, maxBytes, serviceName));
}
