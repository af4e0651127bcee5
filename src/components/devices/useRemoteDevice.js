import Speaker from 'lucide-react-native/icons/speaker';
import { describePlace } from '../../devices/remote/describePlace.js';
import { reasonToStay } from '../../devices/transfer/transfers.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { DEVICE_ICONS } from '../account/deviceIcons.js';

/** The other device whose player is in charge, or null while this one's is. */
export const useRemoteDevice = () => useStore(useListener().remote.device);

/** Such as "Playing on Kitchen", or null while the player in charge is this device's own. */
export function useRemotePlace() {
  const device = useRemoteDevice();
  const wantsSound = usePlayerState(state => state.wantsSound);
  const outputName = usePlayerState(state => state.outputName);
  return device && describePlace(device, { wantsSound, outputName });
}

/** The icon that goes with that place. */
export function useRemoteIcon() {
  const device = useRemoteDevice();
  const isOnSpeaker = usePlayerState(state => Boolean(state.outputName));
  return isOnSpeaker ? Speaker : DEVICE_ICONS[device?.kind];
}

/** The other device that is in charge, if its music could move here. */
export function useDeviceToBringFrom() {
  const device = useRemoteDevice();
  return usePlayerState(reasonToStay) ? null : device;
}
