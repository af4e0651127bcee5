import { useTranslation } from 'react-i18next';
import { describeSubject } from '../library/facts.js';
import { Cover } from '../ui/Cover.jsx';
import { Row } from '../ui/Row.jsx';

/** A track's row without the library's menu, since the track may be in somebody else's folder. */
export function PartyTrackRow({ track, coverSize = 44, ...row }) {
  const { t } = useTranslation();
  const { title, caption, cover } = describeSubject(t, { track });
  return (
    <Row
      lines={1}
      leading={<Cover {...cover} size={coverSize} />}
      title={title}
      caption={caption}
      {...row}
    />
  );
}
