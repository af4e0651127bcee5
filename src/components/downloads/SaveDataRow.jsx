import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { useStore } from '../../hooks/useStore.js';
import { SwitchRow } from '../ui/SwitchRow.jsx';

/** Takes the place of `children`, a setting for mobile data, in a browser that hides which network it is on. */
export function SaveDataRow({ children }) {
  const { t } = useTranslation('downloads', { keyPrefix: 'saveData' });
  const { platform, server } = useListener();
  const { savesData } = useStore(platform.network);
  const { converts } = useStore(server);
  return platform.network.setSavesData ? (
    <SwitchRow
      title={t('title')}
      caption={t(converts ? 'hint' : 'downloadsHint')}
      value={savesData}
      onChange={platform.network.setSavesData}
    />
  ) : (
    children
  );
}
