import { shortAddress } from '../../account/serverAddress.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';

/** What to type into a TV's browser. */
export const useTvAddress = () =>
  `${shortAddress(useListener().server.get().url)}/tv`;

/** The TV layout needs a browser, and a large window. */
export function useCanBeTv() {
  const { platform } = useListener();
  return useLayout().wide && Boolean(platform.loadRemoteControl);
}
