import Ajv from 'ajv';
import { TOO_DEEP, isTooDeep } from '../../http/nesting.js';
import { object, string } from '../../http/schemas.js';

export class BadMessage extends Error {}

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    throw new BadMessage('A message must be JSON');
  }
}

/** The messages that a socket accepts, each with its schema and its handler. */
export function createMessageTypes() {
  const ajv = new Ajv({ removeAdditional: true });
  const types = new Map();

  return {
    define(type, { fields, optional }, handle) {
      const schema = object({ type: string, ...fields }, optional);
      types.set(type, { schema, handle });
    },

    /** Throws a BadMessage that names what is wrong. */
    dispatch(sender, data) {
      const message = parse(data);
      const { schema, handle } = types.get(message?.type) ?? {};
      if (!schema) {
        throw new BadMessage('Unknown message type');
      }
      if (isTooDeep(message)) {
        throw new BadMessage(TOO_DEEP);
      }
      if (!ajv.validate(schema, message)) {
        throw new BadMessage(
          ajv.errorsText(ajv.errors, { dataVar: message.type }),
        );
      }
      return handle(sender, message);
    },
  };
}
