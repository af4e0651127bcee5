import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { refreshMusic } from '../../src/library/refreshMusic.js';
import { settle } from '../support/standInDevice.js';

const METAS = {
  album: {},
  shelf: { waitsForScan: () => true },
  list: { waitsForListener: () => true },
};

/** For each step from one `[tracks, scan state]` to the next, the shown queries that were fetched again. */
async function fetchedAlong(...states) {
  const client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } },
  });
  const steps = [];
  for (const [name, meta] of Object.entries(METAS)) {
    new QueryObserver(client, {
      queryKey: ['library', name],
      queryFn: () => steps.at(-1).push(name),
      initialData: 0,
      meta,
    }).subscribe(() => undefined);
  }
  const summaries = states.map(([tracks, state]) => ({
    tracks,
    revision: tracks,
    scan: { state },
  }));
  for (const [index, summary] of summaries.slice(1).entries()) {
    steps.push([]);
    refreshMusic(client, summaries[index], summary);
    await settle();
  }
  return steps;
}

describe('what is shown of the library', () => {
  it('takes in new music at once, when the scan ends, or not unasked', async () => {
    expect(
      await fetchedAlong([5, 'running'], [9, 'running'], [9, 'idle']),
    ).toEqual([['album'], ['album', 'shelf']]);
  });

  it('lets go at once of music that has left', async () => {
    expect(await fetchedAlong([5, 'idle'], [5, 'idle'], [4, 'idle'])).toEqual([
      [],
      ['album', 'shelf', 'list'],
    ]);
  });
});
