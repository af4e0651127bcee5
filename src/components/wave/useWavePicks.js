import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsShown } from '../../hooks/useIsShown.js';
import { useOpenScreen } from '../../hooks/useOpenScreen.js';
import { usePlayerState } from '../../hooks/usePlayer.js';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { playingWave } from '../../wave/playingWave.js';
import { useLibrarySummary } from '../library/useLibrary.js';

const PICKS_MAX = 7;

const waveItems = state => playingWave(state) && state.items;
const waveIndex = state => playingWave(state) && state.index;
const isSounding = state => state.wantsSound && playingWave(state) !== null;

/**
 * The `picks` that the wave's button plays, in order: those of the wave that `isLoaded` in
 * the player, from its current track on, or else of the one prepared for the next press.
 */
export function useWavePicks(settings, { disabled }) {
  const { t } = useTranslation('wave');
  const { wave, player } = useListener();
  const open = useOpenScreen();
  const items = usePlayerState(waveItems);
  const index = usePlayerState(waveIndex);
  const sounding = usePlayerState(isSounding);
  // During a scan a prepared wave would be out of date within seconds.
  const isSettled = useLibrarySummary().data?.scan.state === 'idle';
  const canPrepare = useOnline() && isSettled && !disabled;
  const { data, isError } = useQuery({
    ...wave.preparedQuery(settings),
    enabled: useIsShown() && canPrepare && !sounding,
  });
  const prepared = (canPrepare && !isError && data?.tracks) || [];

  const toPick = ({ id, track }, at) => ({
    key: id,
    track,
    label: t(at === 0 ? 'showPick' : 'skipToPick', { title: track.title }),
    onPress: () => (at === 0 ? open('NowPlaying') : player.jumpTo(id)),
  });
  return {
    isLoaded: Boolean(items),
    sounding,
    picks: items
      ? items.slice(index, index + PICKS_MAX).map(toPick)
      : prepared.map((track, key) => ({ key, track })),
  };
}
