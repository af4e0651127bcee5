import { withoutExtension } from '../../files/fileKinds.js';
import { nameKey } from '../names.js';
import { nameOf } from '../storedPaths.js';

const USUAL_NAMES = [/^cover$/, /^front$/, /^folder$/, /^album ?(art)?$/];
const LIKELY_NAMES = [/front/, /cover|folder|sleeve/, /^albumart.*large$/];
const BOTH_SIDES = /front[\W_]+(and )?back/;
const OTHER_SIDES =
  /(?<![a-z])(back|rear|inlay|inside|tray|spine|booklet|artist|fanart|backdrop|banner|logo|spectr[a-z]+)(?![a-z])|^(cd|dis[ck])(art)?[ _]?\d*$/;

const stemOf = ({ name }) => nameKey(withoutExtension(nameOf(name)));

function firstNamed(pictures, patterns) {
  const stems = pictures.map(stemOf);
  return patterns
    .map(pattern => pictures[stems.findIndex(stem => pattern.test(stem))])
    .find(Boolean);
}

export const withUsualName = pictures => firstNamed(pictures, USUAL_NAMES);

export const namedAfter = (pictures, title) =>
  pictures.find(picture =>
    ` - ${stemOf(picture)}`.endsWith(` - ${nameKey(title)}`),
  );

export function likeliestFront(pictures, title) {
  const fronts = pictures.filter(
    picture =>
      !OTHER_SIDES.test(
        stemOf(picture).replace(nameKey(title), '').replace(BOTH_SIDES, ''),
      ),
  );
  return (
    firstNamed(fronts, LIKELY_NAMES) ?? namedAfter(fronts, title) ?? fronts[0]
  );
}
