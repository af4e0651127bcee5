import { useTranslation } from 'react-i18next';
import { errorText } from '../i18n/errorText.js';

export function useErrorText() {
  const { t } = useTranslation();
  return error => errorText(t, error);
}
