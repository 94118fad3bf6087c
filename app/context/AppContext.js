import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Holds `{ services, imaging, stores }`, all built from the services that the entry point handed in. */
export const AppContext = createContext(null);

export function useServices() {
  return useContext(AppContext).services;
}

export function useImaging() {
  return useContext(AppContext).imaging;
}

export function useStores() {
  return useContext(AppContext).stores;
}

export function useAppStore(storeName, selector) {
  return useStore(useStores()[storeName], selector);
}
