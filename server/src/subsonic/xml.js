// XML 1.0, 2.2: the other control characters cannot be written at all, so they are dropped.
const SPECIAL = /[&<>"\p{Cc}\uFFFE\uFFFF]/gu;
const ESCAPES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

const escapeChar = char => ESCAPES[char] ?? '';

function writeScalar(value) {
  if (typeof value === 'string') {
    return value.replace(SPECIAL, escapeChar);
  }
  return value instanceof Date ? value.toISOString() : value;
}

const isScalar = value => typeof value !== 'object' || value instanceof Date;

/** The protocol's XML for its JSON: scalars are attributes, `value` is text, and a list repeats its element. */
export function writeElement(name, content) {
  if (Array.isArray(content)) {
    return content.map(item => writeElement(name, item)).join('');
  }
  const fields = isScalar(content) ? { value: content } : content;
  let attributes = '';
  let inner = '';
  for (const [key, value] of Object.entries(fields)) {
    if (value === null || value === undefined) {
      continue;
    }
    if (key === 'value') {
      inner += writeScalar(value);
    } else if (isScalar(value)) {
      attributes += ` ${key}="${writeScalar(value)}"`;
    } else {
      inner += writeElement(key, value);
    }
  }
  return inner
    ? `<${name}${attributes}>${inner}</${name}>`
    : `<${name}${attributes}/>`;
}
