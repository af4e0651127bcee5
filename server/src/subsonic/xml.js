import isNil from 'lodash/isNil.js';

// XML 1.0, 2.2: the other control characters cannot be written at all, so they are dropped.
const SPECIAL = /[&<>"\p{Cc}\uFFFE\uFFFF]/gu;
const HAS_SPECIAL = new RegExp(SPECIAL, 'u');
const ESCAPES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

// In these few, each scalar is an element of its own.
const WITHOUT_ATTRIBUTES = ['artistInfo', 'artistInfo2', 'albumInfo'];
const NESTED_ITEMS = ['album', 'song', 'child', 'entry'];

const escapeChar = char => ESCAPES[char] ?? '';

function writeScalar(value) {
  if (typeof value === 'string') {
    return HAS_SPECIAL.test(value) ? value.replace(SPECIAL, escapeChar) : value;
  }
  return value instanceof Date ? value.toISOString() : value;
}

const isScalar = value => typeof value !== 'object' || value instanceof Date;

/**
 * The protocol's XML for its JSON: scalars are attributes, `value` is text, and a list repeats its
 * element. For an old client, items come without the elements that OpenSubsonic adds.
 */
export function writeElement(name, content, isOldClient) {
  if (Array.isArray(content)) {
    return content.map(item => writeElement(name, item, isOldClient)).join('');
  }
  const fields = isScalar(content) ? { value: content } : content;
  const hasAttributes = !WITHOUT_ATTRIBUTES.includes(name);
  const isPlain = isOldClient && 'id' in fields;
  let attributes = '';
  let inner = '';
  for (const key in fields) {
    const value = fields[key];
    if (isNil(value)) {
      continue;
    }
    if (key === 'value') {
      inner += writeScalar(value);
    } else if (hasAttributes && isScalar(value)) {
      attributes += ` ${key}="${writeScalar(value)}"`;
    } else if (!isPlain || NESTED_ITEMS.includes(key)) {
      inner += writeElement(key, value, isOldClient);
    }
  }
  return inner
    ? `<${name}${attributes}>${inner}</${name}>`
    : `<${name}${attributes}/>`;
}
