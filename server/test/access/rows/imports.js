import { forOwnDevices } from '../answers.js';

/** Rows for a member's import and the owner's. It has done its work already, so no process starts. */
const onEachImport = (
  route,
  { state = 'ready', own = 200, query = '', body } = {},
) =>
  ['member', 'owner'].map(role => ({
    route,
    about: `the ${role}'s import`,
    async request({ server, [role]: person }) {
      const { id } = await server.db.row({
        text: `
          with made as (insert into imports (user_id, name, state) values ($1, 'export', $2) returning id),
            applied as (insert into applied_imports select id, '{}' from made where $2 <> 'ready')
          select id from made`,
        values: [person.user.id, state],
      });
      return { path: route.split(' ')[1].replace(':id', id) + query, body };
    },
    answers: { ...forOwnDevices(404), [role]: own },
  }));

export const rows = [
  { route: 'POST /api/imports', answers: forOwnDevices(200) },
  { route: 'GET /api/imports', answers: forOwnDevices(200) },
  ...onEachImport('GET /api/imports/:id'),
  ...onEachImport('GET /api/imports/:id/tracks', { query: '?verdict=unsure' }),
  ...onEachImport('GET /api/imports/:id/missing.csv'),
  ...onEachImport('POST /api/imports/:id/apply', {
    state: 'applied',
    body: {},
  }),
  ...onEachImport('POST /api/imports/:id/undo', { state: 'undone' }),
  ...onEachImport('DELETE /api/imports/:id', { own: 204 }),
];
