import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { PageAddresses, StackRoutes } from '@/config/routes';

type Links = LinkingOptions<StackRoutes>;

/** The same links, at the addresses that this host can serve. */
export function relocate(links: Links, addresses: PageAddresses | null): Links {
  if (!addresses) return links;
  return {
    ...links,
    getPathFromState: (state, config) =>
      addresses.addressOf((links.getPathFromState ?? getPathFromState)(state, config)),
    getStateFromPath(address, config) {
      const state = (links.getStateFromPath ?? getStateFromPath)(addresses.pathAt(address), config);
      // The navigator would put a route's own path in the address bar as it is.
      if (state) Object.assign(findFocusedRoute(state) ?? {}, { path: undefined });
      return state;
    },
  };
}
