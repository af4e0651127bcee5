import { StackActions, useLinkProps } from '@react-navigation/native';

/**
 * Props for a control that leads to a screen. In a browser it is a link, which can open in a new tab.
 * `push` opens it over a screen of the same name, which then keeps its place.
 */
export function useLink(screen, params, { push } = {}) {
  const action = push ? StackActions.push(screen, params) : undefined;
  const { href, role, onPress } = useLinkProps({ screen, params, action });
  return href ? { href, role, onPress } : { onPress };
}
