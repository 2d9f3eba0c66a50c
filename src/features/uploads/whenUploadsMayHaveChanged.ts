import { focusManager, onlineManager } from '@tanstack/react-query';
import { useTokenHolders } from '../accounts/accounts';
import { onLaunchEnd } from '../runtime/launchState';

/** Now, and whenever the truth may have moved on unseen: the app comes back, the network does, or somebody signs in. */
export function whenUploadsMayHaveChanged(settleAll: () => Promise<void>): void {
  const run = (due = true) => void (due && settleAll());
  run();
  onLaunchEnd(focusManager.subscribe(run));
  onLaunchEnd(onlineManager.subscribe(run));
  useTokenHolders.subscribe(() => run());
}
