import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.jsx';
import { Notice } from './Notice.jsx';

/** What an error boundary shows in place of a part that could not be drawn. */
export function RenderFailure({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Notice
      role="alert"
      icon={TriangleAlert}
      title={t('renderFailed')}
      caption={t('renderFailedHint')}
    >
      <Button compact title={t('retry')} onPress={() => resetErrorBoundary()} />
    </Notice>
  );
}
