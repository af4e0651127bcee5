import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasElapsed } from '../../hooks/useHasElapsed.js';
import { useKeys } from '../../hooks/useKeys.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useServices } from '../../hooks/useServices.js';
import { useSize } from '../../hooks/useSize.js';
import { useStore } from '../../hooks/useStore.js';
import { roughLength } from '../../i18n/durations.js';
import { DOUBLE_TAP } from '../../shell/tapGuard.js';
import { BAR, RADIUS, TOUCH_SIZE } from '../../theme/metrics.js';
import { PALETTES } from '../../theme/palettes.js';
import { ThemeContext, themedStyles, useTheme } from '../../theme/theme.js';
import { BAR_TEXT_SCALE, roughWidthOf } from '../../theme/typography.js';
import { useActions } from '../library/useActions.js';
import { DockFade } from '../nav/TabDock.jsx';
import { Button } from '../ui/Button.jsx';
import { FadeIn } from '../ui/FadeIn.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { Icon } from '../ui/Icon.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Tappable } from '../ui/Tappable.jsx';
import { Text } from '../ui/Text.jsx';

/** The actions that have a button. The others are under More. */
const ON_PHONE = ['playNow', 'playNext', 'addToQueue', 'addToPlaylist'];
const ON_WIDE = [...ON_PHONE, 'remove'];
/** What the wide bar needs for its count, its icons and Select all. */
const WORDLESS_WIDTH = 590;
const PLAYER_BAR_HEIGHT = 94;

function useButtons(keys) {
  const { t } = useTranslation('selection');
  const { selection, sheets } = useServices();
  const { subject, extraActions } = selection.target();
  const actions = useActions(subject, extraActions, selection.clear).flat();
  const buttons = keys
    .map(key => actions.find(action => action.key === key))
    .filter(Boolean)
    .map(({ key, icon, title, onPress }) => ({
      key,
      icon,
      label: title,
      onPress,
    }));
  const menu = { ...subject, extraActions, onAct: selection.clear };
  const more = {
    key: 'more',
    icon: Ellipsis,
    label: t('more'),
    onPress: () => sheets.open('actions', menu),
  };
  return [...buttons, more];
}

function Count({ count, style }) {
  const { t } = useTranslation('selection');
  const { subject } = useServices().selection.target();
  const [{ durationMs }] = Object.values(subject);
  return (
    <Text
      role="status"
      variant="button"
      lines={1}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      style={style}
    >
      {t('count', { count })}
      {durationMs > 0 && (
        <Text tone="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {` · ${roughLength(t, durationMs)}`}
        </Text>
      )}
    </Text>
  );
}

function SelectAll({ count, total }) {
  const { t } = useTranslation('selection');
  const { selection } = useServices();
  return (
    count < total && (
      <Button
        compact
        kind="link"
        title={t('all')}
        onPress={() => selection.selectAll()}
      />
    )
  );
}

function Clear() {
  const { t } = useTranslation('selection');
  const { clear } = useServices().selection;
  return (
    <IconButton icon={X} iconSize={19} label={t('clear')} onPress={clear} />
  );
}

/** Dark on a light page and light on a dark one, so that it stands apart from the other bars. */
function Toolbar(panel) {
  const { t } = useTranslation('selection');
  return (
    <ThemeContext value={useTheme().dark ? PALETTES.sand : PALETTES.dark}>
      <FrostedPanel role="toolbar" aria-label={t('title')} {...panel} />
    </ThemeContext>
  );
}

function PhoneBars({ state }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BAR.bottomGap;
  return (
    <>
      <View style={[styles.head, { paddingTop: insets.top + BAR.topGap }]}>
        <FrostedPanel style={styles.headBar}>
          <Clear />
          <Count {...state} style={styles.fill} />
          <SelectAll {...state} />
        </FrostedPanel>
      </View>
      <View style={[styles.foot, { bottom }]}>
        <DockFade bottom={bottom} />
        <Toolbar style={styles.dock}>
          {useButtons(ON_PHONE).map(({ key, icon, ...press }) => (
            <Tappable key={key} style={styles.docked} {...press}>
              <Icon glyph={icon} size={21} />
              <Text
                variant="small"
                lines={1}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
              >
                {t(`short.${key}`)}
              </Text>
            </Tappable>
          ))}
        </Toolbar>
      </View>
    </>
  );
}

function WideBar({ state, overPlayer }) {
  const styles = useStyles();
  const { t } = useTranslation('selection');
  const [{ width }, onLayout] = useSize();
  const bottom = BAR.inset + (overPlayer ? PLAYER_BAR_HEIGHT : 0);
  const buttons = useButtons(ON_WIDE);
  // The bar may appear over the row that was clicked, whose double click must still reach it.
  const takesClicks = useHasElapsed(DOUBLE_TAP.withinMs);
  const worded = buttons.filter(({ key }) => ON_PHONE.includes(key));
  const wordsOf = [({ label }) => label, ({ key }) => t(`short.${key}`)].find(
    each => WORDLESS_WIDTH + roughWidthOf(worded.map(each).join('')) <= width,
  );
  const renderButton = ({ key, icon, ...press }) =>
    wordsOf && ON_PHONE.includes(key) ? (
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
            <Rule />
            {buttons.map(renderButton)}
            <Rule />
            <Clear />
          </Toolbar>
        </FadeIn>
      )}
    </View>
  );
}

function Rule() {
  return <View style={useStyles().rule} />;
}

/** Says how much is selected, and acts on it. `overPlayer` is for a screen with a player bar of its own. */
export default function SelectionBar({ overPlayer }) {
  const { selection } = useServices();
  const state = useStore(selection.current);
  const Bar = useLayout().wide ? WideBar : PhoneBars;
  useKeys({ Escape: selection.clear, 'Ctrl+A': selection.selectAll });
  useEffect(() => {
    if (Platform.OS === 'android') {
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        selection.clear();
        return true;
      });
      return () => back.remove();
    }
  }, [selection]);
  return state && <Bar state={state} overPlayer={overPlayer} />;
}

const inLine = { flexDirection: 'row', alignItems: 'center' };
const across = { position: 'absolute', left: BAR.inset, right: BAR.inset };

const useStyles = themedStyles(colors => ({
  head: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: BAR.inset,
    backgroundColor: colors.background,
  },
  headBar: { ...inLine, height: BAR.height, paddingHorizontal: 5, gap: 2 },
  fill: { flex: 1 },
  foot: across,
  dock: {
    height: 64,
    paddingHorizontal: 8,
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
  },
  docked: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.bar,
  },
  strip: { ...across, alignItems: 'center', pointerEvents: 'box-none' },
  limit: { maxWidth: '100%' },
  wide: { ...inLine, padding: 2, paddingLeft: 20 },
  count: { flexShrink: 1, marginRight: 6 },
  worded: {
    ...inLine,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 11,
    gap: 7,
    borderRadius: RADIUS.pill,
  },
  rule: {
    width: 1,
    height: 20,
    marginHorizontal: 6,
    backgroundColor: colors.outline,
  },
}));
