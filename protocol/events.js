export const EVENT_KINDS = ['finish', 'skip', 'like', 'unlike'];

/** The most events that one request may carry. */
export const EVENT_BATCH_MAX = 1000;
