import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** Another of the listener's devices that is playing something which could move here. */
export function usePlayingElsewhere() {
  const { devices, session } = useListener();
  return useStore(devices, online =>
    online?.find(
      ({ id, isActive, playing }) =>
        isActive && !playing.isParty && id !== session.get().deviceId,
    ),
  );
}
