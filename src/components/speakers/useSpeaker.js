import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { useRemoteDevice } from '../devices/useRemoteDevice.js';

/** The network speaker that this device plays on. Null if there is none, or another device's music is shown. */
export function useSpeaker() {
  const speaker = useStore(useListener().speakers.current);
  return useRemoteDevice() ? null : speaker;
}
