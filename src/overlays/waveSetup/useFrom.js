import { useTranslation } from 'react-i18next';
import { rulesOfChips } from '../../../protocol/rules/chips.js';
import { describeChips } from '../../components/filters/chipWords.js';
import { useOnlyDownloads } from '../../components/library/useLibrary.js';
import { usePlaylists } from '../../components/playlists/usePlaylists.js';
import { chipsOfRules } from '../../library/chipsOfRules.js';

/** The rules of some `settings` as `chips` to show, and how to `change` them. */
export function useFrom(settings, onChange) {
  const { t } = useTranslation('wave');
  const playlists = usePlaylists();
  const knowsAll = !useOnlyDownloads() && playlists.isSuccess;

  const NAMES = {
    playlist: id =>
      playlists.data?.find(each => each.id === id)?.name ??
      t(knowsAll ? 'from.deletedPlaylist' : 'from.playlist'),
  };
  const named = chip => ({
    ...chip,
    name: chip.isCustom ? t('from.customRule') : NAMES[chip.kind]?.(chip.value),
  });

  return {
    playlists,
    chips: chipsOfRules(settings.rules).map(named),
    change: chips =>
      onChange(
        chips.length > 0
          ? {
              rules: rulesOfChips('tracks', chips),
              rulesName: describeChips(t, chips.map(named)),
            }
          : { rules: undefined, rulesName: undefined },
      ),
  };
}
