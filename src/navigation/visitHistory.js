import { StackActions } from '@react-navigation/native';
import isEqual from 'lodash/isEqual.js';
import pickBy from 'lodash/pickBy.js';

/** The tab that shows at the bottom of these routes. */
export const currentTabRoute = ([{ state }]) =>
  state?.routes[state.index ?? 0] ?? { name: 'Home' };

export const currentTab = routes => currentTabRoute(routes).name;

const sameParams = (one, other) => isEqual(pickBy(one), pickBy(other));

/** Whether a tab shows, with its `params` if any are given: each section of the Library is a visit of its own. */
const showsTab = (routes, { screen, params } = {}) =>
  screen === currentTab(routes) &&
  (!params || sameParams(params, currentTabRoute(routes).params));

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
      ? showsTab(routes, params)
      : sameParams(params, top.params))
  );
}

/** The tabs are switched rather than put back, so that their lists keep their places. */
function returnTo(left, { routes }) {
  const { name: screen, params = {} } = currentTabRoute(left);
  const first = showsTab(routes, { screen, params })
    ? routes[0]
    : { ...routes[0], params: { screen, params } };
  return [first, ...left.slice(1)];
}

/** Closing screens returns to the visit from which they were opened. */
function visitsAfterClosing(state, next) {
  const earlier = earlierVisits(state);
  const { key } = next.routes.at(-1);
  const from = earlier.findLastIndex(routes => routes.at(-1).key === key);
  const isReturn = from >= 0 && key !== state.routes.at(-1).key;
  return isReturn ? earlier.slice(0, from) : earlier;
}

/**
 * Makes a stack router's Back lead to the screen before, even where the way here closed that one.
 * A browser gets one entry for each in `history`, where it would else follow the stack's depth.
 */
export function withVisitHistory(stack, screens) {
  function open(state, { type, payload }, options) {
    const { name, params } = payload;
    // The player slides up over a page, so that closing it finds the page still there.
    const coversPage =
      screens[name]?.immersive && !screens[state.routes.at(-1).name]?.immersive;
    const action = {
      type,
      payload: { ...payload, pop: payload.pop && !coversPage },
    };
    let next = stack.getStateForAction(state, action, options);
    if (next && screens[name]?.opensAfresh) {
      next = stack.getStateForAction(
        next,
        StackActions.replace(name, params),
        options,
      );
    }
    const left = isShowing(state, payload) ? [] : [state.routes];
    return next && visit(next, [...earlierVisits(state), ...left]);
  }

  function goBack(state) {
    const earlier = earlierVisits(state);
    const left = earlier.pop();
    return left ? visit(state, earlier, returnTo(left, state)) : null;
  }

  // A browser keeps entries from before a sign-in or sign-out, whose screens are gone.
  const reset = (state, action, options) =>
    stack.getStateForAction(state, action, options) ??
    stack.getInitialState(options);

  function change(state, action, options) {
    const next = stack.getStateForAction(state, action, options);
    return next && visit(next, visitsAfterClosing(state, next));
  }

  const handlers = {
    NAVIGATE: open,
    PUSH: open,
    GO_BACK: goBack,
    RESET: reset,
  };
  return {
    getStateForAction: (state, action, options) =>
      (handlers[action.type] ?? change)(state, action, options),
    // No visit outlives its sign-in.
    getStateForRouteNamesChange: (state, options) => ({
      ...stack.getStateForRouteNamesChange(state, options),
      history: undefined,
    }),
  };
}
