import { usual } from '../names.js';

// MusicBrainz gives a live album two types. The first of these that an album has counts.
const TYPES_IN_TAGS = Object.entries({
  single: /^single$/,
  ep: /^ep$/,
  soundtrack: /^soundtrack$/,
  live: /^live$/,
  remix: /^(remix|dj-mix)$/,
  compilation: /^compilation$/,
  other:
    /^(other|broadcast|demo|interview|audiobook|audio drama|spoken ?word|field recording)$/,
  album: /^album$/,
});
// Shops write no type, but end the title with it.
const TYPE_IN_TITLE = /(?: - | [([])(single|ep)[)\]]?$| (ep)$/i;

function releaseTypeOf({ title, tracks }, taggedTypes) {
  const [tagged] =
    TYPES_IN_TAGS.find(([, pattern]) =>
      taggedTypes.some(type => pattern.test(type)),
    ) ?? [];
  return (
    tagged ??
    TYPE_IN_TITLE.exec(title)?.findLast(Boolean).toLowerCase() ??
    (tracks.every(({ compilation }) => compilation) ? 'compilation' : 'album')
  );
}

/** What most of an album's tracks say about the release. */
export function releaseFacts(album) {
  const tags = album.tracks.map(({ file }) => file.reading.tags);
  const value = field => usual(tags.map(each => each[field]));
  const values = field =>
    usual(tags.map(each => each[field]?.join('\n')))?.split('\n') ?? [];
  const taggedTypes = values('releaseTypes');
  const originalDate = value('originalDate');
  // On a sampler, each track may have the date of its own first release.
  const isShared =
    tags.filter(each => (each.originalDate ?? originalDate) === originalDate)
      .length >
    tags.length / 2;
  return {
    sortTag: value('albumSort'),
    date: usual(tags.map(({ year, date }) => year === album.year && date)),
    originalDate: isShared ? originalDate : undefined,
    type: releaseTypeOf(album, taggedTypes),
    taggedTypes,
    edition: value('edition'),
    labels: values('labels'),
    catalogNumbers: values('catalogNumbers'),
    composers: values('composers'),
    mbid: value('albumMbid'),
    releaseGroupMbid: value('releaseGroupMbid'),
  };
}
