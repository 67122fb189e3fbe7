import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Client } from '../client';
import type { ScreenDevice } from '../device';
import type { StateOf, Stores } from '../stores';

export const AppContext = createContext<{
  client: Client;
  screen: ScreenDevice;
} | null>(null);

function useApp() {
  const app = useContext(AppContext);
  if (!app) {
    throw new Error('AppContext is missing above this component');
  }
  return app;
}

export const useClient = () => useApp().client;

export const useScreenDevice = () => useApp().screen;

/** The selector must return something that the store holds, or a primitive. */
export function useStoreOf<Name extends keyof Stores, Slice>(
  name: Name,
  selector: (state: StateOf<Name>) => Slice,
): Slice {
  const store: unknown = useClient().stores[name];
  return useStore(store as StoreApi<StateOf<Name>>, selector);
}
