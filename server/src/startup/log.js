import pino from 'pino';
import pretty from 'pino-pretty';

/** One readable line for each thing that happens. */
export const createLog = (level = 'info') =>
  pino(
    { level, base: null },
    pretty({
      sync: true,
      singleLine: true,
      translateTime: 'SYS:yyyy-mm-dd HH:MM:ss',
      colorize: process.stdout.isTTY === true,
    }),
  );
