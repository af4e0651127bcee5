import mapValues from 'lodash/mapValues.js';
import reject from 'lodash/reject.js';
import union from 'lodash/union.js';
import { genreKey } from '../../protocol/genreKey.js';
import { KEEP_OUT_TARGETS } from '../../protocol/keepOuts.js';
import { RATING_PER_STAR } from '../../protocol/marks.js';
import { createMarkField } from '../listening/markField.js';
import { keepOutsQuery } from './waveApi.js';

/** What the listener keeps out of the wave. Each is a mark, so it holds at once, and without the server. */
export function createKeepOuts({
  platform: { clock },
  api,
  queryClient,
  tables,
  outbox,
  changes,
  marks,
  moodCorrections,
  toasts,
}) {
  const list = keepOutsQuery(api);
  const { rating } = marks.track;
  const kinds = mapValues(KEEP_OUT_TARGETS, (targetsOf, subject) => {
    const field = 'keptOut';
    const choices = tables.inMemory(
      `${subject}-keep-outs-1`,
      row => field in row,
    );
    const mark = createMarkField({
      subject,
      field,
      choices,
      clock,
      outbox,
      isDownloaded: false,
    });
    return { ...mark, targetsOf, knownTargets: choices.keys };
  });
  const fields = [rating, moodCorrections, ...Object.values(kinds)];

  changes.on(['keepOuts'], async () => {
    const delivered = outbox.deliveredSequence();
    const { items } = await list.queryFn({});
    for (const [kind, { loaded, knownTargets, reconcile }] of Object.entries(
      kinds,
    )) {
      await loaded;
      const listed = items
        .filter(item => item.kind === kind)
        .map(item => item.target);
      const targets = union(listed, knownTargets());
      reconcile(
        targets.map(id => ({ id, keptOut: listed.includes(id) })),
        delivered,
      );
    }
  });

  const isListed = track =>
    Object.values(kinds).some(({ targetsOf, get }) =>
      targetsOf(track).some(id => get({ id })),
    );
  const hasOneStar = track =>
    (rating.get(track) ?? Infinity) <= RATING_PER_STAR;

  function letBackIn({ kind, target, name }) {
    kinds[kind].set({ id: target }, false);
    queryClient.setQueryData(
      list.queryKey,
      page => page && { ...page, items: reject(page.items, { kind, target }) },
    );
    toasts.show({ text: 'wave:keptOut.undone', values: { name } });
  }

  return {
    loaded: Promise.all(fields.map(field => field.loaded)),
    subscribe: watcher => fields.forEach(field => field.subscribe(watcher)),
    /** One star lets the current track finish: it may be a slip, or a step on the way to more. */
    rulesOut: (track, { settings, isCurrent }) =>
      isListed(track) ||
      moodCorrections.isWrong(track, settings?.mood) ||
      (hasOneStar(track) && !isCurrent),
    actions: {
      letBackIn,
      /** A genre's `id` is its name. */
      keepOut({ kind, id, name }) {
        const target = kind === 'genre' ? genreKey(id) : id;
        kinds[kind].set({ id: target }, true);
        const undo = () => letBackIn({ kind, target, name });
        toasts.show({ text: 'wave:keptOut.done', values: { name }, undo });
      },
    },
  };
}
