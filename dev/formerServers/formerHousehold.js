const at = day => Date.parse(`${day}T18:00:00Z`);

/**
 * Two listeners' years with another server, which every stand-in here serves in its own way.
 * `tracks` are at least four `{ title, artist, album, durationMs }`; one more was only there.
 */
export function formerHousehold(tracks) {
  const onlyThere = {
    title: 'Left Behind',
    artist: 'Nobody Here',
    album: 'Elsewhere',
    durationMs: 200_000,
  };
  const songs = [onlyThere, ...tracks].map((track, place) => ({
    ...track,
    id: String(place + 101),
    path: `/srv/former/${place}.flac`,
  }));
  const [gone, first, second, third, fourth] = songs;
  const login = name => ({
    name,
    password: `${name} pässword`,
    token: `${name}-token`,
  });
  return {
    songs,
    people: [
      {
        ...login('admin'),
        marks: {
          [first.id]: {
            likedAt: at('2021-03-05'),
            stars: 5,
            plays: 12,
            playedAt: at('2024-06-02'),
          },
          [second.id]: { stars: 2 },
          [gone.id]: { plays: 3, playedAt: at('2020-01-01') },
        },
        albums: [{ ...first, likedAt: at('2021-03-06'), stars: 4 }],
        artists: [{ ...first, likedAt: at('2021-03-07') }],
        listens: ['2024-06-01', '2024-06-02'].map(day => ({
          song: first,
          at: at(day),
        })),
        playlists: [
          { id: '1', name: 'Long drive', songs: [third, gone, first, third] },
          {
            id: '2',
            name: 'Best',
            songs: [first],
            rules: { all: [{ gt: { rating: 3 } }] },
          },
          {
            id: '3',
            name: 'Catalogued',
            songs: [second],
            rules: { all: [{ is: { asin: 'B01' } }] },
          },
        ],
      },
      {
        ...login('lodger'),
        marks: {
          [fourth.id]: {
            likedAt: at('2022-02-02'),
            stars: 3,
            plays: 1,
            playedAt: at('2023-01-01'),
          },
        },
        albums: [],
        artists: [],
        listens: [{ song: fourth, at: at('2023-01-01') }],
        playlists: [{ id: '4', name: 'Attic', songs: [fourth] }],
      },
    ],
  };
}

// Real servers cap a page below what is asked for, too.
const PAGE_MAX = 3;

export const pageOf = (items, start, size) =>
  items.slice(Number(start), Number(start) + Math.min(size, PAGE_MAX));

export const isoTime = ms => ms && new Date(ms).toISOString();
