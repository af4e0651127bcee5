import closeWithGrace from 'close-with-grace';

/** Closes `running`, which may still be starting, on Ctrl-C, a stop signal or an uncaught error, then exits. */
export function stopOnSignal(running, log) {
  closeWithGrace({ logger: log }, async ({ err, signal }) => {
    if (err) {
      log.error(err.stack);
    } else {
      log.info(`Stopping (${signal})`);
    }
    await (await running).close();
  });
}
