import type { Services } from '@/services/createServices';
import { endLaunch } from './launchState';

let provided: Services | undefined;

/** Ends any launch before it. The app passes the real services, and tests pass services over fake devices. */
export function beginLaunch(next: Services): void {
  endLaunch();
  provided = next;
}

export function services(): Services {
  if (!provided) throw new Error('beginLaunch must run before any feature is used');
  return provided;
}
