import { createContext, useContext } from 'react';

/** Holds `{ services, connectivity, preferences, session, account }`. See `createRuntime`. */
export const RuntimeContext = createContext(null);

export function useRuntime() {
  return useContext(RuntimeContext);
}

/** The device services that the entry point passed to `createApp`. */
export function useServices() {
  return useRuntime().services;
}
