import {getEnv} from 'mobx-state-tree';
import {createContext, useContext} from 'react';

export const RootStoreContext = createContext(null);

export function useStores() {
  return useContext(RootStoreContext);
}

export function useServices() {
  return getEnv(useStores()).services;
}
