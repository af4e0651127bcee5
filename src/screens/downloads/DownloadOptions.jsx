import { useTranslation } from 'react-i18next';
import { QUALITIES, QUALITY_KBPS } from '../../../protocol/media.js';
import { SaveDataRow } from '../../components/downloads/SaveDataRow.jsx';
import { Row } from '../../components/ui/Row.jsx';
import { SwitchRow } from '../../components/ui/SwitchRow.jsx';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { fileSize } from '../../i18n/fileSize.js';

const HOURLY_BYTES_PER_KBPS = (1000 / 8) * 3600;
const KINDS_WITH_MOBILE_DATA = ['phone', 'tablet'];

export function DownloadOptions() {
  const { t } = useTranslation('downloads');
  const { platform, server, sheets, downloads } = useListener();
  const { quality, wifiOnly } = useStore(downloads.settings);
  const { converts } = useStore(server);
  const { metered } = useStore(platform.network);

  const hintFor = kbps =>
    kbps
      ? t('quality.limitedHint', {
          kbps,
          size: fileSize(t, kbps * HOURLY_BYTES_PER_KBPS),
        })
      : t('quality.originalHint');
  const chooseQuality = () =>
    sheets.open('choice', {
      title: t('quality.title'),
      caption: t('quality.hint'),
      options: QUALITIES.map(value => ({
        value,
        title: t(`quality.${value}`),
        caption: hintFor(QUALITY_KBPS[value]),
      })),
      value: quality,
      onChoose: chosen => downloads.settings.merge({ quality: chosen }),
    });

  return (
    <>
      <Row
        title={t('quality.title')}
        caption={t(converts ? `quality.${quality}` : 'quality.fixed')}
        chevron={converts}
        onPress={converts ? chooseQuality : undefined}
      />
      {(metered || KINDS_WITH_MOBILE_DATA.includes(platform.device.kind)) && (
        <SaveDataRow>
          <SwitchRow
            title={t('wifiOnly')}
            caption={t('wifiOnlyHint')}
            value={wifiOnly}
            onChange={chosen => downloads.settings.merge({ wifiOnly: chosen })}
          />
        </SaveDataRow>
      )}
      {platform.files.needsHomeScreen && (
        <Row
          chevron
          title={t('homeScreen.title')}
          caption={t('homeScreen.hint')}
          onPress={() => sheets.open('homeScreen')}
        />
      )}
    </>
  );
}
