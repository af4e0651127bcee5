/** A refusal that reaches the caller as `{ error: { code, message, values } }`. */
export class Refusal extends Error {
  constructor(status, code, message, headers = {}) {
    super(message);
    Object.assign(this, { status, code, headers });
  }

  /** What an app needs to word it in another language. A `kind` tells apart refusals of one code. */
  with(values) {
    return Object.assign(this, { values });
  }
}

export const badRequest = (message, code = 'bad_request') =>
  new Refusal(400, code, message);

export const signInNeeded = () =>
  new Refusal(401, 'sign_in_needed', 'Sign in to continue');

/** For what the caller may see but not do. What they may not see is `notFound`. */
export const forbidden = (message, code = 'forbidden') =>
  new Refusal(403, code, message);

export const notFound = (what = 'Page') =>
  new Refusal(404, 'not_found', `${what} not found`);

/** Passes on a row, or a count of changed rows, unless there is none. */
export function orNotFound(found, what) {
  if (!found) {
    throw notFound(what);
  }
  return found;
}

export const conflict = (message, code) => new Refusal(409, code, message);

export function tooManyAttempts(waitSeconds, { kind, message } = {}) {
  const minutes = Math.ceil(waitSeconds / 60);
  return new Refusal(
    429,
    'too_many_attempts',
    message ?? `Too many attempts. Try again in ${minutes} min`,
    { 'retry-after': waitSeconds },
  ).with({ kind, minutes });
}

export const unavailable = (message, code = 'unavailable') =>
  new Refusal(503, code, message, { 'retry-after': 2 });
