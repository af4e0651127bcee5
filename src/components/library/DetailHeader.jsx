import { View } from 'react-native';
import { useLayout } from '../../hooks/useLayout.js';
import { withAlpha } from '../../theme/palettes.js';
import { themedStyles } from '../../theme/theme.js';
import { Cover } from '../ui/Cover.jsx';
import { NameHeading } from '../ui/NameHeading.jsx';
import { Text } from '../ui/Text.jsx';

/** The top of a page about some music: its `cover`, a `label`, its `title`, and then its children. An album's or an artist's is `large`. */
export function DetailHeader({
  Picture = Cover,
  cover,
  label,
  title,
  large,
  children,
}) {
  const styles = useStyles();
  const { wide, cramped, upright } = useLayout();
  const sideBySide = wide || !upright;
  const isSmall = !wide && (cramped || !upright || cover?.round);
  const fullSize = large ? 232 : 200;
  const isCentred = large && !isSmall && !sideBySide;
  return (
    <View style={[styles.header, sideBySide && styles.sideBySide]}>
      {cover && (
        <Picture
          {...cover}
          size={isSmall ? 140 : fullSize}
          style={[styles.cover, isCentred && styles.centred]}
        />
      )}
      <View style={[styles.words, sideBySide && styles.beside]}>
        {label ? (
          <Text variant="label" tone="secondary" lines={1}>
            {label}
          </Text>
        ) : null}
        {title ? <NameHeading large={large}>{title}</NameHeading> : null}
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors, { dark }) => ({
  header: { paddingTop: 4, paddingBottom: 14, gap: 22 },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 28,
    paddingBottom: 22,
  },
  cover: {
    boxShadow: `0 12px 28px ${withAlpha('#1a1008', dark ? 0.5 : 0.22)}`,
  },
  centred: { alignSelf: 'center' },
  words: { gap: 4 },
  beside: { flex: 1, alignSelf: 'flex-end' },
}));
