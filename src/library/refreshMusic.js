const isAboutMusic = ({ queryKey: [group] }) =>
  ['library', 'listening'].includes(group);

/**
 * Brings the queries about music in step with a new summary of the library. Rows must not
 * move under a finger, so new music only marks as outdated those whose `meta` says that it
 * `waitsForListener(data)`, or, while the scan goes on, that it `waitsForScan(data)`.
 */
export function refreshMusic(client, before, summary) {
  if (
    before.revision === summary.revision &&
    before.scan.state === summary.scan.state
  ) {
    return;
  }
  const hasGrown = summary.tracks > before.tracks;
  const isScanning = summary.scan.state === 'running';
  const waits = ({ meta, state: { data, isInvalidated } }) =>
    data !== undefined &&
    (hasGrown || isInvalidated) &&
    Boolean(
      meta?.waitsForListener?.(data) ||
      (isScanning && meta?.waitsForScan?.(data)),
    );
  const waiting = new Set(client.getQueryCache().findAll({ predicate: waits }));
  client.invalidateQueries({
    predicate: query => waiting.has(query),
    refetchType: 'none',
  });
  client.invalidateQueries({
    predicate: query => isAboutMusic(query) && !waiting.has(query),
  });
}
