const listOf = words => words.split(' ');

/** What people call each mood and activity. */
export const FEEL_WORDS = {
  mood: {
    calm: listOf('calm calming chill mellow peaceful quiet relax relaxing'),
    upbeat: listOf('upbeat cheerful happy sunny uplifting'),
    melancholic: listOf('melancholic melancholy moody sad wistful'),
    energetic: listOf('energetic energy intense lively loud'),
  },
  activity: {
    work: listOf('work working concentration focus study studying'),
    road: listOf('road car drive driving trip'),
    workout: listOf('workout exercise gym run running training'),
    sleep: listOf('sleep sleeping bed bedtime'),
    party: listOf('party dancing'),
  },
};

/** Words for music in general, which leave the choice to the wave. */
export const ANY_MUSIC = listOf('wave music songs tunes something anything');
export const FILLERS = listOf('a an and for me my some the to');
export const LIKED = listOf(
  'liked likes favorite favorites favourite favourites',
);

export const KIND_WORDS = new Map(
  Object.entries({
    album: 'album',
    record: 'album',
    artist: 'artist',
    band: 'artist',
    genre: 'genre',
    playlist: 'playlist',
    song: 'track',
    track: 'track',
    wave: 'savedWave',
  }),
);

export const ASKING =
  /^(?:please )?(play|put on|start|shuffle|listen to)(?: me(?= some| my| the))?(?: |$)/;
export const CLOSING = /(?:(?:^| )(?:(?:in|on|with) wood ?note|please))+$/;
export const ANYTHING_BY =
  /^(?:some )?(?:music|songs|tracks|something|anything) (?:by|from) /;
export const KIND_FIRST = /^(?:the |my )?(\w+) (?:called )?(.+)$/;
export const KIND_LAST = /^(?:my )?(.+) (\w+)$/;
export const PADDING = /^(?:some|my) | (?:music|songs)$/g;

/** Dictation spells "&" out and people drop articles, so names are compared without these. */
export const UNHEARD = listOf('the and');

export const DECADES = listOf(
  'twenties thirties forties fifties sixties seventies eighties nineties',
);
