import { useTranslation } from 'react-i18next';

/** Words for a failure: ours for its code, else the server's own sentence. */
export function useErrorText() {
  const { t, i18n } = useTranslation('errors');
  return ({ code, status, message, values }) => {
    if (i18n.exists(`errors:${code}`)) {
      return t(code, values);
    }
    return status && message !== code ? message : t('unknown');
  };
}
