import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { startScan } from '../../library/libraryApi.js';
import { Button } from '../ui/Button.jsx';
import { useLibrarySummary } from './useLibrary.js';

export function RescanButton({ style }) {
  const { t } = useTranslation('library');
  const { api, toasts } = useListener();
  const summary = useLibrarySummary();
  const rescan = useMutation({
    mutationFn: () => startScan(api),
    onError: toasts.showFailure,
    // A short scan can be over before anyone saw it running.
    async onSuccess() {
      toasts.show({ text: 'library:server.scanStarted' });
      await summary.refetch();
    },
  });
  return (
    <Button
      compact
      icon={RefreshCw}
      title={t('server.rescan')}
      busy={rescan.isPending || summary.data?.scan.state === 'running'}
      onPress={() => rescan.mutate()}
      style={style}
    />
  );
}
