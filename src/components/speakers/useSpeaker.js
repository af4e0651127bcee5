import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';

/** The `{ id, name }` of the speaker that the music is on, or null while it is on this device. */
export const useSpeaker = () => useStore(useListener().speakers.current);
