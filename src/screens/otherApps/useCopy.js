import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';

/** Gives `copyButton(what, text)`: a button's props. Only the text that is on the clipboard now shows a tick. */
export function useCopy() {
  const { t } = useTranslation('otherApps');
  const { platform, toasts } = useListener();
  const copying = useMutation({
    mutationFn: text => platform.sharing.copy(text),
    onError: error => toasts.showFailure(error),
  });
  return (what, text) => {
    const isCopied = copying.data && copying.variables === text;
    return {
      icon: isCopied ? Check : Copy,
      label: t(`${isCopied ? 'copied' : 'copy'}.${what}`),
      onPress: () => copying.mutate(text),
    };
  };
}
