const ANSWER_DEADLINE_MS = 2000;

/**
 * Changes of focus come as commands, but iOS tells only an app that is in front. So the focus
 * is also read at launch, on each return to the app, and by the function that this returns.
 */
export function watchPhoneFocus({ focus, appState, clock }, report) {
  const read = () => focus.read().then(report, () => {});
  appState.addEventListener('change', state => state === 'active' && read());
  read();
  return () =>
    new Promise(resolve => {
      read().then(resolve);
      clock.after(ANSWER_DEADLINE_MS, resolve);
    });
}
