import { Refusal } from '../errors.js';

const CODES = {
  missing_parameter: 10,
  wrong_login: 40,
  token_unsupported: 41,
  mixed_sign_ins: 43,
  wrong_key: 44,
};
const CODES_BY_STATUS = { 403: 50, 404: 70 };
const OTHER = 0;

/** Any of Woodnote's refusals as the protocol's `error`. */
export const toError = ({ status, code, message }) => ({
  code: CODES[code] ?? CODES_BY_STATUS[status] ?? OTHER,
  message,
});

export const missingParameter = name =>
  new Refusal(400, 'missing_parameter', `The parameter "${name}" is missing`);
