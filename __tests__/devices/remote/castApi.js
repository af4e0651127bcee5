/** The cast routes of a server whose one speaker obeys at once. While `isHeld`, no report comes. */
export function createCastApi() {
  let wish = null;

  const report = () =>
    api.isHeld
      ? new Promise(() => {})
      : {
          revision: wish.revision,
          state: api.speakerState(),
          plays: [{ index: 0, trackId: wish.trackIds[0], positionMs: 0 }],
        };

  const api = {
    isHeld: false,
    speakerState: () => wish && (wish.sound?.wanted ? 'playing' : 'paused'),
    get: async () => report(),
    async post() {
      wish ??= { revision: 0, fromIndex: 0, trackIds: [] };
      return { id: 'cast', wish };
    },
    async put(_, command) {
      wish = command;
      return report();
    },
    async delete() {
      wish = null;
    },
  };
  return api;
}
