import PQueue from 'p-queue';
import { forEachGently } from '../gently.js';
import { RECENT_EVENTS, createTaste } from './taste.js';
import {
  findNews,
  findTimeOfLatest,
  forEachEventPage,
} from './tasteQueries.js';

/** Keeps a user's taste over one survey up to date with the event log. What is in memory only saves time. */
export function followTaste(db, userId, survey) {
  const turns = new PQueue({ concurrency: 1 });
  let kept = null;

  const teach = (state, events, recentFrom = 0) =>
    forEachGently(events, ({ trackId, kind, at, teaches, arrival }) => {
      const slot = survey.catalogue.slotOf(trackId);
      if (slot >= 0) {
        state.taste.learn({ slot, kind, at, teaches }, at >= recentFrom);
      }
      state.lastAt = at;
      state.arrival = Math.max(state.arrival, arrival);
    });

  async function replay() {
    const state = { taste: createTaste(survey), arrival: 0, lastAt: 0 };
    const recentFrom = await findTimeOfLatest(db, userId, RECENT_EVENTS);
    await forEachEventPage(db, userId, page => teach(state, page, recentFrom));
    return state;
  }

  async function update(state) {
    const news = await findNews(db, userId, {
      after: state.arrival,
      most: RECENT_EVENTS,
    });
    // Nothing can be slipped in earlier, so a late event starts again from the log.
    if (news.length === RECENT_EVENTS || news[0]?.at < state.lastAt) {
      return replay();
    }
    await teach(state, news);
    return state;
  }

  async function catchUp() {
    kept = await (kept ? update(kept) : replay());
    return { survey, taste: kept.taste };
  }

  return { survey, outlook: () => turns.add(catchUp) };
}
