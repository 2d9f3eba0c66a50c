import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { onLaunchEnd } from '../runtime/launchState';
import { aboutQuery, lastAbout } from './about';
import { accounts, SERVICES, sessionOf, useTokenHolders } from './accounts';
import { queryClient } from './queryClient';

export async function startAccounts(): Promise<void> {
  await Promise.all([accounts.load(), lastAbout.restore()]);
  await Promise.all(
    SERVICES.map(async (service) => {
      const session = sessionOf(service);
      const follow = () => useTokenHolders.setState({ [service]: session.userId() });
      onLaunchEnd(session.onChange(follow));
      await session.restore(accounts.get(service)?.userId);
      follow();
    }),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  // Asked now, and not waited for, so that the Upload sheet can say where a recording goes even when offline.
  void queryClient().prefetchQuery(aboutQuery);
}
