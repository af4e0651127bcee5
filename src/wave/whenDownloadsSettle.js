// Downloads arrive one by one, and one round of questions can cover many.
const SETTLE_MS = 5000;

/** Calls `ask` a moment after the downloads have changed. What fails is asked again on reconnecting. */
export function whenDownloadsSettle({ platform, downloads, signal }, ask) {
  let cancel = null;
  downloads.playable.subscribe(() => {
    cancel ??= platform.clock.after(SETTLE_MS, () => {
      cancel = null;
      ask().catch(() => {});
    });
  });
  signal.addEventListener('abort', () => cancel?.());
}
