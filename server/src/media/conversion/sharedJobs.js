/**
 * Lets everyone who asks for the same thing wait on one job, and stops that job
 * `graceMs` after the last of them has left.
 */
export function createSharedJobs() {
  const jobs = new Map();

  function start(key, demand, work) {
    const stop = new AbortController();
    const job = { stop, waiting: 0 };
    const forget = () => jobs.get(key) === job && jobs.delete(key);
    stop.signal.addEventListener('abort', forget);
    job.result = work({ ...demand, signal: stop.signal }).finally(forget);
    jobs.set(key, job);
    return job;
  }

  async function share(name, { signal, ...demand }, work, graceMs = 0) {
    signal.throwIfAborted();
    // A listener does not join a download, which may be far back in its queue.
    const key = `${demand.purpose === 'download'} ${name}`;
    const job = jobs.get(key) ?? start(key, demand, work);
    job.waiting++;
    clearTimeout(job.abandonTimer);

    let leave;
    try {
      return await new Promise((resolve, reject) => {
        leave = () => reject(signal.reason);
        signal.addEventListener('abort', leave);
        job.result.then(resolve, reject);
      });
    } finally {
      signal.removeEventListener('abort', leave);
      if (--job.waiting === 0 && jobs.get(key) === job) {
        job.abandonTimer = setTimeout(() => job.stop.abort(), graceMs).unref();
      }
    }
  }

  return { share, stopAll: () => jobs.forEach(job => job.stop.abort()) };
}
