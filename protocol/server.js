export const DEFAULT_PORT = 4440;

/** The oldest server that this app can talk to. */
export const MIN_SERVER_VERSION = '0.2.0';

/** The most that an integer column of the server's database holds. */
export const INTEGER_MAX = 2 ** 31 - 1;

export const PAGE_SIZE = { default: 100, max: 1000 };

/** Marks the browser app's page, which the service worker must tell from other pages on the host. */
export const APP_PAGE_HEADER = 'woodnote-page';
