/** Raise this when a scan would make something else of the same files. Each library is then read again. */
export const READER_VERSION = 10;
