const programs = new Set();

/** A program that is stuck on a hung share would never notice that nobody waits for it any more. */
export function endWithThisProcess(program) {
  programs.add(program.once('close', () => programs.delete(program)));
}

/**
 * In a child process: takes the parent's messages, and ends with the parent, also if that is killed.
 * A stop signal reaches the whole process group. One that `leavesSignals` to its parent ignores it.
 */
export function serveParent(onMessage, { leavesSignals } = {}) {
  function end() {
    programs.forEach(program => program.kill('SIGKILL'));
    // A plain exit would wait for any thread that a dead network share holds.
    process.kill(process.pid, 'SIGKILL');
  }

  process.on('message', onMessage).on('disconnect', end);
  if (leavesSignals) {
    process.on('SIGINT', () => {}).on('SIGTERM', () => {});
  }
  if (!process.connected) {
    end();
  }

  const tell = message =>
    new Promise(sent =>
      process.send(message, error => (error ? end() : sent())),
    );
  return { tell, end };
}
