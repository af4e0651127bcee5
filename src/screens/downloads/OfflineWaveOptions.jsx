import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { DAY_MS } from '../../../protocol/calendar.js';
import { describeCounts } from '../../components/downloads/downloadLabels.js';
import { useAddDownload } from '../../components/downloads/useAddDownload.js';
import { Button } from '../../components/ui/Button.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { WAVE_SIZES } from '../../downloads/downloadSettings.js';
import { WAVE } from '../../downloads/subjects.js';
import { useDownloads } from '../../components/downloads/useDownloads.js';
import { useOnline, useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { joinFacts } from '../../i18n/joinFacts.js';
import { RemoveButton } from './downloadRows.jsx';

const midnightBefore = timeMs => new Date(timeMs).setHours(0, 0, 0, 0);
const calendarDaysBetween = (fromMs, toMs) =>
  Math.max(
    0,
    Math.round((midnightBefore(toMs) - midnightBefore(fromMs)) / DAY_MS),
  );

export function OfflineWaveOptions() {
  const { t } = useTranslation('downloads');
  const { platform, user, sheets } = useListener();
  const downloads = useDownloads();
  const online = useOnline();
  const { waveSize } = useStore(downloads.settings);
  const addDownload = useAddDownload();
  const refresh = useMutation({ mutationFn: () => addDownload(WAVE) });
  const wave = downloads.collectionOf(WAVE);
  const tracks = count => t('library:count.tracks', { count });

  const status = wave
    ? joinFacts(
        describeCounts(t, downloads.countsOf(WAVE)),
        t('wave.refreshed', {
          count: calendarDaysBetween(wave.refreshedAtMs, platform.clock.now()),
        }),
      )
    : t('wave.none');

  const chooseSize = () =>
    sheets.open('choice', {
      title: t('wave.size'),
      caption: t('wave.sizeHint'),
      options: WAVE_SIZES.map(value => ({ value, title: tracks(value) })),
      value: waveSize,
      onChoose(chosen) {
        downloads.settings.merge({ waveSize: chosen });
        if (online && chosen !== waveSize) {
          downloads.refresh(WAVE);
        }
      },
    });

  return (
    <>
      <Row
        title={t('wave.title')}
        caption={status}
        action={
          <>
            <Button
              compact
              kind={wave ? 'quiet' : 'filled'}
              icon={RefreshCw}
              title={t('wave.refresh')}
              label={t('wave.refreshLabel')}
              busy={refresh.isPending}
              disabled={!online}
              onPress={() => refresh.mutate()}
            />
            {wave && <RemoveButton subject={WAVE} label={t('wave.remove')} />}
          </>
        }
      />
      {user.role !== 'guest' && (
        <Row
          chevron
          title={t('wave.size')}
          caption={tracks(waveSize)}
          onPress={chooseSize}
        />
      )}
    </>
  );
}
