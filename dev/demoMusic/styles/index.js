import { ambient } from './ambient.js';
import { dance } from './dance.js';
import { folk } from './folk.js';
import { nocturne } from './nocturne.js';
import { pop } from './pop.js';
import { rock } from './rock.js';

/**
 * A style is a band (`parts`), the chords of each piece (`progressions`) and
 * the sections that every piece goes through (`form`). Lyrics follow the part
 * named "tune".
 */
export const STYLE_OF_GENRE = {
  Ambient: ambient,
  Classical: nocturne,
  Dance: dance,
  Folk: folk,
  Pop: pop,
  Rock: rock,
};
