import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { roughLength } from '../../i18n/durations.js';
import { PALETTES } from '../../theme/palettes.js';
import { ThemeContext, useTheme } from '../../theme/theme.js';
import { BAR_TEXT_SCALE } from '../../theme/typography.js';
import { useActions } from '../library/useActions.js';
import { Button } from '../ui/Button.jsx';
import { FrostedPanel } from '../ui/FrostedPanel.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Text } from '../ui/Text.jsx';

/** The actions that have a button on every screen. The others are under More. */
export const MAIN_ACTIONS = [
  'playNow',
  'playNext',
  'addToQueue',
  'addToPlaylist',
];

export function useButtons(keys) {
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

export function Count({ count, style }) {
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

export function SelectAll({ count, total }) {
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

export function Clear() {
  const { t } = useTranslation('selection');
  const { clear } = useServices().selection;
  return (
    <IconButton icon={X} iconSize={19} label={t('clear')} onPress={clear} />
  );
}

/** Dark on a light page and light on a dark one, so that it stands apart from the other bars. */
export function Toolbar(panel) {
  const { t } = useTranslation('selection');
  return (
    <ThemeContext value={useTheme().dark ? PALETTES.sand : PALETTES.dark}>
      <FrostedPanel role="toolbar" aria-label={t('title')} {...panel} />
    </ThemeContext>
  );
}
