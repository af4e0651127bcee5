import { useListener } from './useServices.js';
import { useStore } from './useStore.js';

/** Whether the server can be reached. */
export const useOnline = () => useStore(useListener().reachability.online);
