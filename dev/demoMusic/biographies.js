const BIOGRAPHIES = {
  'The Salt Orchard':
    'A made-up folk band from a marsh that is on no map. Its songs are slow, picked on a guitar, and mostly about waiting for the tide.',
  'Paper Suns':
    'A made-up pop group that knows only major keys and fine weather. No song of theirs takes longer than an ice cream.',
  'Blue Meridian':
    'A made-up chamber ensemble of piano, cello and strings. It plays waltzes in minor keys for the last ferry of the night.',
  'Velvet Acre':
    'A made-up dance act that works in a glasshouse after closing time. Its tempos lie close together, so try its tracks with the DJ mix.',
  Kiln: 'A made-up rock band, and the loudest thing in this library. It counts to four, plays as fast as it can and stops.',
  Understory:
    'A made-up ambient project with no drummer and no clock. Its chords change about as often as the light on a forest floor.',
};

const ABOUT_THE_DEMO =
  'Like all of Woodnote’s demo music, its pieces are composed and played by a small program, and are free for any use.';

/** As Kodi writes it. */
export const artistNfo = ({ name }) => `<?xml version="1.0" encoding="UTF-8"?>
<artist>
  <name>${name}</name>
  <biography>${BIOGRAPHIES[name]}\n${ABOUT_THE_DEMO}</biography>
</artist>
`;
