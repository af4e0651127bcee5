import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const ListenerContext = createContext(null);

/** What belongs to the device: see services.js. */
export const useServices = () => useContext(ServicesContext);

/** What belongs to this sign-in, or null without one: see listenerServices.js. */
export const useListener = () => useContext(ListenerContext);
