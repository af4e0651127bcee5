/** A failed request. `code` is the server's, or one of the app's own such as `unreachable`. */
export class ApiError extends Error {
  constructor(code, { status = 0, message = code, values, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { code, status, values });
  }
}

export const isUnreachable = error => error?.code === 'unreachable';

/** For the `catch` of a removal: what is gone already, as on a retry, needs no removing. */
export function unlessGone(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}

const REFUSING_STATUSES = [400, 413, 422];

/** Whether sending the same again is pointless. A Wi-Fi login page may answer with these statuses too. */
export const isRefusal = error =>
  REFUSING_STATUSES.includes(error.status) && !isUnreachable(error);
