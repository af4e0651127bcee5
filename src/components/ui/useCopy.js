import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';

/**
 * Gives `copyButton(what, text)`: the props of a button, labelled `copy.WHAT` from the `namespace`.
 * Only the text that is on the clipboard now shows a tick, and `copied.WHAT`.
 */
export function useCopy(namespace) {
  const { t } = useTranslation(namespace);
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
