import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import truncate from 'lodash/truncate.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ALPHABETICAL_SORTS } from '../../../protocol/browsing.js';
import { PLAYLIST_NAME_MAX } from '../../../protocol/playlists.js';
import { rulesOfChips } from '../../../protocol/rules/chips.js';
import { describeChips } from '../../components/filters/chipWords.js';
import { useStartWaveWith } from '../../components/wave/useWaveActions.js';
import { useListener } from '../../hooks/useServices.js';
import { chipsIn, filterOf, paramsOf } from '../../library/chips.js';

const ALL_TRACKS = { kind: 'library', nameKeys: ['library:allTracks'] };

const RULE_SORTS = {
  title: 'title',
  artist: 'albumArtist',
  album: 'album',
  year: 'firstYear',
  added: 'dateAdded',
  rating: 'rating',
  plays: 'playCount',
  length: 'duration',
};

/** A list's order in the words of a smart playlist's rules. */
const asRules = ({ sort, reverse = false }) => ({
  sort: RULE_SORTS[sort],
  order: ALPHABETICAL_SORTS.includes(sort) === reverse ? 'desc' : 'asc',
});

/**
 * The filters on a `list` of the Library. They live in the route, so a reload or a shared link keeps them.
 * What they leave is played and saved in `trackOrder`.
 */
export function useFiltering(list, trackOrder) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { library, playlists, sheets, toasts } = useListener();
  const startWaveWith = useStartWaveWith();
  const chips = chipsIn(list, useRoute().params);
  const filter = filterOf(list, chips);
  const name = describeChips(t, chips);
  const context = useMemo(
    () => (name ? { kind: 'library', name } : ALL_TRACKS),
    [name],
  );
  const change = next => navigation.setParams(paramsOf(next));
  const saving = useMutation({
    mutationFn: () =>
      playlists.createSmart({
        name: truncate(name, { length: PLAYLIST_NAME_MAX, omission: '…' }),
        rules: { ...rulesOfChips(list, chips), ...asRules(trackOrder) },
      }),
    onError: toasts.showFailure,
  });
  const openSaved = ({ id }) => navigation.navigate('Playlist', { id });
  return {
    list,
    chips,
    isOn: chips.length > 0,
    filter,
    context,
    change,
    clear: () => change([]),
    choose: () => sheets.open('filter', { list, chips, onChange: change }),
    play: () => library.playAll({ ...filter, ...trackOrder }, { context }),
    shuffle: () => library.playAll(filter, { context, shuffle: true }),
    startWave: () =>
      startWaveWith({ rules: rulesOfChips(list, chips), rulesName: name }),
    save: () => saving.mutate(undefined, { onSuccess: openSaved }),
    isSaving: saving.isPending,
  };
}
