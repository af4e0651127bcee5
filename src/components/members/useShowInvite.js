import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';

/** A long code in fours, which is easier to read aloud. */
export const spacedCode = code => code.match(/.{1,4}/g).join('-');

export function useShowInvite() {
  const { t } = useTranslation('members');
  const { sheets } = useServices();
  return ({ code, expiresAt }) =>
    sheets.open('secretLink', {
      title: t('invite.title'),
      caption: t('invite.hint', { date: new Date(expiresAt) }),
      code: spacedCode(code),
      path: `/invite/${code}`,
    });
}
