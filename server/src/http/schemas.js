import { PAGE_SIZE } from '../../../protocol/server.js';

export const string = { type: 'string' };
export const integer = { type: 'integer' };
export const number = { type: 'number' };
export const boolean = { type: 'boolean' };
export const time = { type: 'string', format: 'date-time' };
export const nothing = { type: 'null' };
export const wordingValues = {
  type: 'object',
  additionalProperties: true,
  description: 'What the sentence names, to word it in another language',
};

/** The id of a track, album, artist, cover or folder. */
export const libraryId = { type: 'string', pattern: '^[1-9][0-9]{0,17}$' };
export const uuid = {
  type: 'string',
  pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$',
};

export const isUuid = id => new RegExp(uuid.pattern).test(id);

export const text = maxLength => ({ type: 'string', maxLength });
export const oneOf = values => ({ type: 'string', enum: values });
export const between = ({ min, max, ...rest }) => ({
  type: 'integer',
  minimum: min,
  maximum: max,
  ...rest,
});
export const nullable = schema => ({ ...schema, nullable: true });
export const array = (items, limits) => ({ type: 'array', items, ...limits });

export const object = (required, optional = {}) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
  additionalProperties: false,
});

/** Spread into the query of a route that answers with `page`. */
export const pageQuery = {
  limit: between({ min: 1, ...PAGE_SIZE }),
  cursor: text(2000),
};

export const page = item =>
  object({ items: array(item), nextCursor: nullable(string), total: integer });
