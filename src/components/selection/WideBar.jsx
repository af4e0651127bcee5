import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasElapsed } from '../../hooks/useHasElapsed.js';
import { useSize } from '../../hooks/useSize.js';
import { DOUBLE_TAP } from '../../shell/tapGuard.js';
import { BAR, RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { themedStyles } from '../../theme/theme.js';
import { roughWidthOf } from '../../theme/typography.js';
import { FadeIn } from '../ui/FadeIn.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';
import {
  Clear,
  Count,
  MAIN_ACTIONS,
  SelectAll,
  Toolbar,
  useButtons,
} from './barParts.jsx';

const ACTIONS = [...MAIN_ACTIONS, 'remove'];
/** What the wide bar needs for its count, its icons and Select all. */
const WORDLESS_WIDTH = 590;
const PLAYER_BAR_HEIGHT = 94;

function Divider() {
  return <View style={useStyles().divider} />;
}

export function WideBar({ state, overPlayer }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const [{ width }, onLayout] = useSize();
  const bottom = BAR.inset + (overPlayer ? PLAYER_BAR_HEIGHT : 0);
  const buttons = useButtons(ACTIONS);
  // The bar may appear over the row that was clicked, whose double click must still reach it.
  const takesClicks = useHasElapsed(DOUBLE_TAP.withinMs);
  const worded = buttons.filter(({ key }) => MAIN_ACTIONS.includes(key));
  const wordsOf = [({ label }) => label, ({ key }) => t(`short.${key}`)].find(
    each => WORDLESS_WIDTH + roughWidthOf(worded.map(each).join('')) <= width,
  );
  const renderButton = ({ key, icon, ...press }) =>
    wordsOf && MAIN_ACTIONS.includes(key) ? (
      <Tappable key={key} style={styles.worded} {...press}>
        <Icon glyph={icon} size={17} />
        <Text variant="row">{wordsOf({ key, ...press })}</Text>
      </Tappable>
    ) : (
      <IconButton key={key} icon={icon} iconSize={19} {...press} />
    );
  return (
    <View
      inert={!takesClicks}
      onLayout={onLayout}
      style={[styles.strip, { bottom }]}
    >
      {width > 0 && (
        <FadeIn style={styles.limit}>
          <Toolbar style={styles.wide}>
            <Count {...state} style={styles.count} />
            <SelectAll {...state} />
            <Divider />
            {buttons.map(renderButton)}
            <Divider />
            <Clear />
          </Toolbar>
        </FadeIn>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  strip: {
    position: 'absolute',
    left: BAR.inset,
    right: BAR.inset,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  limit: { maxWidth: '100%' },
  wide: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingLeft: 20,
  },
  count: { flexShrink: 1, marginRight: 6 },
  worded: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 11,
    gap: 7,
    borderRadius: RADIUS.pill,
  },
  divider: {
    width: 1,
    height: 20,
    marginHorizontal: 6,
    backgroundColor: colors.outline,
  },
}));
