import { WATCH_COVER_PX, watchMessage } from './watchMessage.js';

/** A Wear OS watch. Its buttons arrive among the held commands. */
export const createWearWatch = ({ wear }) => ({
  coverPx: WATCH_COVER_PX,
  show: snapshot => wear.show(watchMessage(snapshot)),
  findName: () => wear.findName(),
});
