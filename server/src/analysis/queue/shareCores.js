/** A batch's main thread does a fifth of its work, so it cannot feed many more cores than this. */
const CORES_PER_PROCESS = 4;
/** Each busy core takes about 100 MB. */
const CORES_PER_GB = 2;

/** How many cores each batch process keeps busy: between them all there are, as far as memory allows. */
export function shareCores({ cores, memoryGb }) {
  const used = Math.min(cores, Math.ceil(CORES_PER_GB * memoryGb));
  const length = Math.ceil(used / CORES_PER_PROCESS);
  return Array.from({ length }, (_, at) => Math.floor((used + at) / length));
}
