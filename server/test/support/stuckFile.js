import { execFileSync } from 'node:child_process';
import { rename } from 'node:fs/promises';

/**
 * Makes a file behave as on a hung share: a named pipe takes its place, whose opening
 * never returns. Gives the function that puts the file back.
 */
export async function makeStuck(file) {
  await rename(file, `${file}.kept`);
  execFileSync('mkfifo', [file]);
  return () => rename(`${file}.kept`, file);
}
