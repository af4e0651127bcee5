import { spawnSync } from 'node:child_process';

const outputOf = (command, ...args) =>
  spawnSync(command, args, { encoding: 'utf8' }).stdout;

export const childrenOf = pid =>
  (outputOf('pgrep', '-P', pid).match(/\d+/g) ?? []).map(Number);

/** A process that has ended stays listed, as Z, in a container where nothing adopts orphans. */
export const isRunning = pid =>
  /^\s*[^Z\s]/.test(outputOf('ps', '-o', 'stat=', '-p', pid));
