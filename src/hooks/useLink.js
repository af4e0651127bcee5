import { useLinkProps } from '@react-navigation/native';

/** Props for a control that leads to a screen. In a browser it is a link, which can open in a new tab. */
export function useLink(screen, params) {
  const { href, role, onPress } = useLinkProps({ screen, params });
  return href ? { href, role, onPress } : { onPress };
}
