import range from 'lodash/range.js';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATING_PER_STAR, STARS } from '../../../protocol/marks.js';
import { useListener } from '../../hooks/useServices.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { IconButton } from '../ui/IconButton.jsx';
import { useMark } from './useMark.js';

/** Rates a `{ track }` or an `{ album }`. Pressing the chosen star takes the rating back. */
export function Stars({ subject, starSize = 24, style }) {
  const { t } = useTranslation('info');
  const { session } = useListener();
  const [rating, setRating] = useMark(subject, 'rating');
  const chosen = rating / RATING_PER_STAR;
  if (session.get().sharedScreen) {
    return null;
  }
  // The first star lines up with the text above it.
  const bleed = { marginHorizontal: (starSize - TOUCH_SIZE) / 2 - 1 };
  return (
    <View
      role="radiogroup"
      aria-label={t(subject.album ? 'albumRating' : 'rating')}
      style={[styles.stars, bleed, style]}
    >
      {range(1, STARS + 1).map(count => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === chosen}
          accessibilityHint={count === chosen ? t('unrate') : undefined}
          icon={Star}
          iconSize={starSize}
          filled={count <= chosen}
          tone={count <= chosen ? 'accent' : 'tertiary'}
          label={t('stars', { count })}
          onPress={() =>
            setRating(count === chosen ? null : count * RATING_PER_STAR)
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignSelf: 'flex-start' },
});
