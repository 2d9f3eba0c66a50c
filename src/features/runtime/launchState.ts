// What features hold in memory belongs to one launch of the app, so "Try again" and tests begin with nothing left over.
import { createStore, useStore, type StoreApi, type UseBoundStore } from 'zustand';

const instances = new Map<object, unknown>();
const disposers: (() => void)[] = [];

/** Gives this launch's instance, which is made when it is first asked for. */
export function perLaunch<Instance>(create: () => Instance): () => Instance {
  return () => {
    if (!instances.has(create)) instances.set(create, create());
    return instances.get(create) as Instance;
  };
}

/** For whatever would outlive the launch: a listener on a service, or a timer. */
export const onLaunchEnd = (dispose: () => void): void => void disposers.push(dispose);

export function endLaunch(): void {
  for (const dispose of disposers.splice(0).reverse()) dispose();
  instances.clear();
}

/** A zustand hook for whichever store is current. */
function hookFor<State>(store: () => StoreApi<State>): UseBoundStore<StoreApi<State>> {
  const useCurrent = (select: (state: State) => unknown = (state) => state) => useStore(store(), select);
  return Object.assign(useCurrent, {
    getState: () => store().getState(),
    getInitialState: () => store().getInitialState(),
    setState: (state: State, replace?: true) => store().setState(state, replace as true),
    subscribe: (listener: (state: State, before: State) => void) => store().subscribe(listener),
  }) as UseBoundStore<StoreApi<State>>;
}

/** Like zustand's `create`, but the state and its subscribers end with the launch. */
export const launchStore = <State>(initial: () => State) =>
  hookFor(perLaunch(() => createStore<State>(initial)));
