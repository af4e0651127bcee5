import assert from 'node:assert/strict';
import { waitFor } from '../support/waitFor.js';

/** The import that an answer names, once no work is being done on it. */
export function settled(person, { status, body }) {
  assert.equal(status, 200, body.error?.message);
  return waitFor(async () => {
    const found = (await person.get(`/api/imports/${body.id}`)).body;
    return !['reading', 'applying'].includes(found.state) && found;
  });
}

/** Uploads a file's `content`: bytes, text, or anything else as JSON. */
export async function preview(person, content, name = 'export') {
  const isData = !Buffer.isBuffer(content) && typeof content !== 'string';
  const bytes = Buffer.from(isData ? JSON.stringify(content) : content);
  const path = `/api/imports?name=${encodeURIComponent(name)}`;
  return settled(person, await person.post(path, bytes));
}

export const apply = async (person, { id }, choices = {}) =>
  settled(person, await person.post(`/api/imports/${id}/apply`, choices));

export const undo = async (person, { id }) =>
  settled(person, await person.post(`/api/imports/${id}/undo`, {}));

/** Previews and applies. */
export async function bring(person, content, { name, ...choices } = {}) {
  const ready = await preview(person, content, name);
  assert.equal(ready.state, 'ready', ready.message);
  const applied = await apply(person, ready, choices);
  assert.equal(applied.state, 'applied', applied.message);
  return applied;
}
