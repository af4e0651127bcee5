import { createStore } from '../../src/storage/store.js';

/** A local network on which `announce([{ id, urls }])` says what is found, and `deny()` refuses the permission. */
export function createFakeDiscovery() {
  const announced = createStore([]);
  return {
    watch(onChange) {
      onChange(announced.get());
      return announced.subscribe(announcements => onChange(announcements));
    },
    announce: announced.set,
    deny: () => announced.set(null),
  };
}
