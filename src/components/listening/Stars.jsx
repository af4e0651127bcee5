import range from 'lodash/range.js';
import Star from 'lucide-react-native/icons/star';
import StarHalf from 'lucide-react-native/icons/star-half';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RATING_PER_STAR, STARS } from '../../../protocol/marks.js';
import { useListener } from '../../hooks/useServices.js';
import { TOUCH_SIZE } from '../../theme/metrics.js';
import { IconButton } from '../ui/IconButton.jsx';
import { useMark } from './useMark.js';

// Only a rating that was imported has a half.
const HalfStar = glyph => (
  <View>
    <Star {...glyph} fill="none" />
    <View style={StyleSheet.absoluteFill}>
      <StarHalf {...glyph} />
    </View>
  </View>
);

export const starGlyph = (count, chosen) =>
  count - 1 < chosen && chosen < count ? HalfStar : Star;

/** Pressing the `chosen` star takes it back, which chooses 0. */
export function StarPicker({
  label,
  chosen,
  onChoose,
  starSize = 24,
  buttonSize = TOUCH_SIZE,
  inMenu,
  style,
}) {
  const { t } = useTranslation('info');
  // The first star lines up with the text above it.
  const bleed = { marginHorizontal: (starSize - buttonSize) / 2 - 1 };
  return (
    <View
      role={inMenu ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.stars, bleed, style]}
    >
      {range(1, STARS + 1).map(count => (
        <IconButton
          key={count}
          role={inMenu ? 'menuitemradio' : 'radio'}
          aria-checked={count === chosen}
          accessibilityHint={count === chosen ? t('unrate') : undefined}
          icon={starGlyph(count, chosen)}
          size={buttonSize}
          iconSize={starSize}
          filled={count - 1 < chosen}
          tone={count - 1 < chosen ? 'accent' : 'tertiary'}
          label={t('stars', { count })}
          onPress={() => onChoose(count === chosen ? 0 : count)}
        />
      ))}
    </View>
  );
}

/** Rates a `{ track }` or an `{ album }`. */
export function Stars({ subject, ...look }) {
  const { t } = useTranslation('info');
  const { session } = useListener();
  const [rating, setRating] = useMark(subject, 'rating');
  return session.get().sharedScreen ? null : (
    <StarPicker
      label={t(subject.album ? 'albumRating' : 'rating')}
      chosen={rating / RATING_PER_STAR}
      onChoose={count => setRating(count * RATING_PER_STAR || null)}
      {...look}
    />
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', alignSelf: 'flex-start' },
});
