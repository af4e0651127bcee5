import max from 'lodash/max.js';
import min from 'lodash/min.js';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { useTranslation } from 'react-i18next';
import { DownloadButton } from '../../components/downloads/DownloadButton.jsx';
import { DetailHeader } from '../../components/library/DetailHeader.jsx';
import {
  PlayButtons,
  RingButton,
} from '../../components/library/PlayButtons.jsx';
import { LikeRing } from '../../components/listening/LikeRing.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { Mosaic } from '../../components/ui/Mosaic.jsx';
import { Text } from '../../components/ui/Text.jsx';
import { useStartWave } from '../../components/wave/useWaveActions.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener, useOnline } from '../../hooks/useServices.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { firstYear, isOwnRelease } from '../../library/releases.js';
import { Biography } from './Biography.jsx';

/** "Vocal jazz · 1972–1991 · 15 releases · 1,126 plays" */
function describeArtist(t, { id, albums, genres = [], trackCount, playCount }) {
  const own = albums.filter(album => isOwnRelease(album, id));
  const [first, last] = [min, max].map(pick => pick(own.map(firstYear)));
  return joinFacts(
    genres[0],
    first === last ? first : t('years', { first, last }),
    own.length > 1
      ? t('count.releases', { count: own.length })
      : t('count.tracks', { count: trackCount }),
    playCount > 0 && t('count.plays', { count: playCount }),
  );
}

function WaveButton({ artist: { id, name } }) {
  const { t } = useTranslation('library');
  const startWave = useStartWave();
  const button = {
    icon: AudioWaveform,
    label: t('artistWave'),
    onPress: () => startWave({ kind: 'artist', id, name }),
  };
  return useLayout().roomy ? (
    <Button compact kind="quiet" title={button.label} {...button} />
  ) : (
    <RingButton {...button} />
  );
}

/** An artist's name, facts, biography and buttons, with a round mosaic if given its `covers`. */
export function ArtistHeader({ artist, covers }) {
  const { t } = useTranslation('library');
  const { library } = useListener();
  const { cramped } = useLayout();
  const { name, biography } = artist;
  return (
    <DetailHeader
      large
      Picture={Mosaic}
      cover={covers && { name, artworkUrls: covers, round: true }}
      title={name}
    >
      <Text variant="row">{describeArtist(t, artist)}</Text>
      {biography && <Biography text={biography} />}
      <PlayButtons
        playTitle={t('playAll')}
        shuffleLabel={t('shuffleThese')}
        onPlay={options => library.play({ artist }, options)}
      >
        {useOnline() && !cramped && <WaveButton artist={artist} />}
        <LikeRing subject={{ artist }} />
        <DownloadButton subject={{ artist }} />
      </PlayButtons>
    </DetailHeader>
  );
}
