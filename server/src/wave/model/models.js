import difference from 'lodash/difference.js';
import maxBy from 'lodash/maxBy.js';
import PQueue from 'p-queue';
import { forEachYielding } from '../forEachYielding.js';
import { keepWhileUsed } from '../keepWhileUsed.js';
import { INTENT, TRAINING } from '../parameters.js';
import {
  findEventsAfter,
  findRevisions,
  readHistory,
  readMarks,
} from './modelQueries.js';
import { createTasteModel } from './tasteModel.js';

const MODELS_KEPT = 500;

/** Gives each record its track's `row`, and passes over tracks outside the index. */
const forEachInIndex = (index, records, work) =>
  forEachYielding(records, record => {
    record.row = index.rowOf(record.trackId);
    if (record.row >= 0) {
      work(record);
    }
  });

const train = (state, events) =>
  forEachInIndex(state.index, events, event => {
    state.model.learn(event, (event.age ?? 0) <= INTENT.eventsReplayed);
    state.lastAt = Math.max(state.lastAt, event.at);
  });

const markHandlers = ({ index, model }) => ({
  onRatings: ratings =>
    forEachInIndex(index, ratings, model.history.noteRating),
  onFondness: marks => marks.forEach(model.fondness.note),
  onCorrections: corrections =>
    forEachInIndex(index, corrections, correction =>
      model.ownMood(correction.mood).noteCorrection(correction),
    ),
  afterMarks: model.learnMarks,
});

/** Trains a new model on the user's totals and latest events, so the cost is bounded however long the log is. */
async function retrain(db, userId, index) {
  const model = createTasteModel(index);
  const { version } = index;
  const revisions = await findRevisions(db, userId);
  const state = { model, index, version, revisions, lastAt: 0, lateAllowed: 0 };
  state.arrival = await readHistory(db, userId, TRAINING.eventsReplayed, {
    onTotals(totals) {
      state.lateAllowed += totals.length / TRAINING.tracksPerLateEvent;
      return forEachInIndex(index, totals, model.learnTotals);
    },
    ...markHandlers(state),
    beforeReplay: model.learnFavourites,
    onEvents: events => train(state, events),
  });
  return state;
}

const isOverruled = ({ kind, isLiked }) =>
  kind === (isLiked ? 'unlike' : 'like');

async function catchUp(db, userId, index, state) {
  if (state?.index !== index || state.version !== index.version) {
    return retrain(db, userId, index);
  }
  const page = { after: state.arrival, most: INTENT.eventsReplayed };
  const [events, revisions] = await Promise.all([
    findEventsAfter(db, userId, page),
    findRevisions(db, userId),
  ]);
  // A model learns in order of time. The more it knows, the less a few events out of order matter.
  const late = events.filter(({ at }) => at < state.lastAt);
  const isRewritten = revisions?.history !== state.revisions?.history;
  if (
    isRewritten ||
    events.length === page.most ||
    late.length > state.lateAllowed
  ) {
    return retrain(db, userId, index);
  }
  if (revisions?.marks !== state.revisions?.marks) {
    await readMarks(db, userId, markHandlers(state));
    state.revisions = revisions;
  }
  await train(state, difference(events, late.filter(isOverruled)));
  state.lateAllowed -= late.length;
  state.arrival = maxBy(events, 'arrival')?.arrival ?? state.arrival;
  return state;
}

/** Gives `modelFor(caller, index)`: their taste model, up to date with the event log. Models are only a cache of that log. */
export function createModels({ db }) {
  const listenerOf = keepWhileUsed(MODELS_KEPT, () => ({
    turns: new PQueue({ concurrency: 1 }),
    state: null,
  }));
  return ({ userId, folderIds }, index) => {
    const listener = listenerOf([userId, folderIds]);
    return listener.turns.add(async () => {
      listener.state = await catchUp(db, userId, index, listener.state);
      return listener.state.model;
    });
  };
}
