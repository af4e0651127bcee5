import { StackActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';

/** Each opening of these starts anew, with the focus in an empty field. */
const OPEN_AFRESH = ['Search'];

/** The tab that shows at the bottom of these routes. */
export function currentTab([{ state }]) {
  return state?.routes[state.index ?? 0].name ?? 'Home';
}

/** The stack as each earlier visit left it. A link's screens count as visited in turn. */
const earlierVisits = ({ history, routes }) =>
  (history ?? routes.map((_, at) => routes.slice(0, at + 1))).slice(0, -1);

const visit = (state, earlier, routes = state.routes) => ({
  ...state,
  routes,
  index: routes.length - 1,
  history: [...earlier, routes],
});

function isShowing({ routes }, { name, params }) {
  const top = routes.at(-1);
  return (
    name === top.name &&
    (name === 'Tabs'
      ? params?.screen === currentTab(routes)
      : isEqual(pickBy(params), pickBy(top.params)))
  );
}

/** The tabs are switched rather than put back, so that their lists keep their places. */
function returnTo(left, { routes }) {
  const screen = currentTab(left);
  const first =
    screen === currentTab(routes)
      ? routes[0]
      : { ...routes[0], params: { screen, merge: true } };
  return [first, ...left.slice(1)];
}

/**
 * Makes a stack router's Back lead to the screen before, even where the way here closed that one.
 * A browser gets one entry for each in `history`, where it would else follow the stack's depth.
 */
export const withVisitHistory = stack => ({
  getStateForAction(state, action, options) {
    const { type, payload } = action;
    const earlier = earlierVisits(state);
    if (type === 'GO_BACK') {
      const left = earlier.pop();
      return left ? visit(state, earlier, returnTo(left, state)) : null;
    }
    const next = stack.getStateForAction(state, action, options);
    if (!next || type === 'RESET') {
      return next;
    }
    if (type === 'NAVIGATE' || type === 'PUSH') {
      const renew = StackActions.replace(payload.name, payload.params);
      return visit(
        OPEN_AFRESH.includes(payload.name)
          ? stack.getStateForAction(next, renew, options)
          : next,
        isShowing(state, payload) ? earlier : [...earlier, state.routes],
      );
    }
    // Closing screens returns to the visit from which they were opened.
    const { key } = next.routes.at(-1);
    const from = earlier.findLastIndex(routes => routes.at(-1).key === key);
    const isReturn = from >= 0 && key !== state.routes.at(-1).key;
    return visit(next, isReturn ? earlier.slice(0, from) : earlier);
  },

  // No visit outlives its sign-in.
  getStateForRouteNamesChange: (state, options) => ({
    ...stack.getStateForRouteNamesChange(state, options),
    history: undefined,
  }),
});
