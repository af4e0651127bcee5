import { createContext, useContext } from 'react';
import { useStore } from './useStore.js';

export const ServicesContext = createContext(null);
export const ListenerContext = createContext(null);

/** What belongs to the device: see services.js. */
export const useServices = () => useContext(ServicesContext);

/** What belongs to this sign-in, or null without one: see listenerServices.js. */
export const useListener = () => useContext(ListenerContext);

/** Whether the server can be reached. */
export const useOnline = () => useStore(useListener().reachability.online);
