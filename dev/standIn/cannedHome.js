/** The stand-in's listener is always on their first day. */
export const homeRoutes = {
  'GET /suggestions': () => ({ mixes: [], forgotten: [] }),
  'GET /recent-queues': () => ({ recents: [] }),
  'POST /recent-queues': () => null,
};
