import { RECENTS_SHOWN } from '../../protocol/recentQueues.js';
import { isRefusal } from '../api/ApiError.js';
import { sendRecent } from './homeApi.js';
import { keyOfRecent } from './recentsIn.js';

const SAVED = {
  version: 1,
  initial: [],
  isValid: list => list.every(({ kind, id, at }) => kind && id && at),
};

/** The latest news of each recent waits here, saved, until the server has it. */
export function createUnsentRecents({
  api,
  storage,
  reachability,
  onSent,
  signal,
}) {
  const list = storage.store('unsent-recents', SAVED);
  let sending = Promise.resolve();

  function change(edit) {
    list.reload();
    list.update(edit);
  }

  async function sendAll() {
    const canSend = () => reachability.online.get() && !signal.aborted;
    while (canSend() && list.get().length > 0) {
      const [news] = list.get();
      await sendRecent(api, news).then(
        () => onSent(news),
        error => isRefusal(error) || Promise.reject(error),
      );
      const isSent = each =>
        keyOfRecent(each) === keyOfRecent(news) && each.at === news.at;
      if (!signal.aborted) {
        change(all => all.filter(each => !isSent(each)));
      }
    }
  }

  /** What fails to go stays for the next time. */
  function flush() {
    sending = sending.then(sendAll).catch(() => {});
  }
  reachability.online.subscribe(flush);
  flush();

  return {
    list,
    add(news) {
      const isOther = each => keyOfRecent(each) !== keyOfRecent(news);
      if (!signal.aborted) {
        change(all => [...all.filter(isOther), news].slice(-2 * RECENTS_SHOWN));
        flush();
      }
    },
  };
}
