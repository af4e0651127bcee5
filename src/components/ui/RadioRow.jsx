import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon.jsx';
import { Row } from './Row.jsx';
import { Spinner } from './Spinner.jsx';

// Choosing one closes its sheet or moves the music, so arrow keys only pass over it.
const NEEDS_PRESS = { needsPress: true };

/** A Row that is one choice of a radio group. */
export function RadioRow({ isChosen, isBusy = false, ...row }) {
  const mark = isChosen && <Icon glyph={Check} size={20} tone="accent" />;
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      aria-busy={isBusy}
      dataSet={NEEDS_PRESS}
      lines={2}
      tone={isChosen ? 'accent' : undefined}
      trailing={isBusy ? <Spinner /> : mark}
      {...row}
    />
  );
}
