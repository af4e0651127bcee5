/** Raise it when a change to what is measured should reach tracks that were analysed before. */
export const ANALYSIS_VERSION = 2;
