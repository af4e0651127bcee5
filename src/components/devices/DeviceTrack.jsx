import { Cover } from '../ui/Cover.jsx';
import { Row } from '../ui/Row.jsx';

/** The track that a device has, with an `action` on it. */
export function DeviceTrack({ track, caption = track.artistName, action }) {
  const { title, artworkUrl } = track;
  return (
    <Row
      lines={1}
      leading={<Cover artworkUrl={artworkUrl} name={title} size={38} />}
      title={title}
      caption={caption}
      action={action}
    />
  );
}
