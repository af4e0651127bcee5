import PQueue from 'p-queue';
import { forEachYielding } from '../forEachYielding.js';
import { keepWhileUsed } from '../keepWhileUsed.js';
import { INTENT } from '../parameters.js';
import {
  findEventsAfter,
  findTimeOfLatest,
  forEachEventPage,
} from './modelQueries.js';
import { createTasteModel } from './tasteModel.js';

const MODELS_KEPT = 500;

const train = (state, events, recentFrom = 0) =>
  forEachYielding(events, ({ trackId, kind, at, teaches, arrival }) => {
    const row = state.index.rowOf(trackId);
    if (row >= 0) {
      state.model.learn({ row, kind, at, teaches }, at >= recentFrom);
    }
    state.lastAt = at;
    state.arrival = Math.max(state.arrival, arrival);
  });

/** Trains a new model on the user's whole event log. */
async function retrain(db, userId, index) {
  const model = createTasteModel(index);
  const state = { model, index, version: index.version, arrival: 0, lastAt: 0 };
  const recentFrom = await findTimeOfLatest(db, userId, INTENT.eventsReplayed);
  await forEachEventPage(db, userId, page => train(state, page, recentFrom));
  return state;
}

async function catchUp(db, userId, index, state) {
  if (state?.index !== index || state.version !== index.version) {
    return retrain(db, userId, index);
  }
  const page = { after: state.arrival, most: INTENT.eventsReplayed };
  const events = await findEventsAfter(db, userId, page);
  // A model learns in order of time, so it cannot take in a late event.
  if (events.length === page.most || events[0]?.at < state.lastAt) {
    return retrain(db, userId, index);
  }
  await train(state, events);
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
