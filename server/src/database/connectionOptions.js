/** Connection options, since a database whose machine loses power closes nothing. */
export const CONNECTION_TIMEOUTS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};
