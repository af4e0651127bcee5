import sax from 'sax';

const VALUES = {
  string: text => text,
  integer: Number,
  real: Number,
  date: Date.parse,
  true: () => true,
  false: () => false,
};

/**
 * Calls `onItem(item, section)` for each member of the dictionaries and arrays at the top of an XML
 * property list, and never holds the whole file. A dictionary is a Map, and a date Unix milliseconds.
 */
export async function forEachInPropertyList(file, onItem) {
  const parser = sax.parser(true, { position: false });
  const open = [];
  let text = '';

  function place(value) {
    const { members, key } = open.at(-1) ?? {};
    if (open.length === 2) {
      onItem(value, open[0].key);
    } else if (members instanceof Map) {
      members.set(key, value);
    } else {
      members?.push(value);
    }
  }

  parser.onerror = error => {
    throw error;
  };
  parser.ontext = parser.oncdata = piece => (text += piece);
  parser.onopentag = ({ name }) => {
    text = '';
    if (name === 'dict' || name === 'array') {
      open.push({ members: name === 'dict' ? new Map() : [] });
    }
  };
  parser.onclosetag = name => {
    if (name === 'key') {
      open.at(-1).key = text;
    } else if (name === 'dict' || name === 'array') {
      place(open.pop().members);
    } else if (Object.hasOwn(VALUES, name)) {
      place(VALUES[name](text));
    }
  };
  for await (const chunk of file.text()) {
    parser.write(chunk);
  }
  parser.close();
}
