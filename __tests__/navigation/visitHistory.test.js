import {
  CommonActions,
  StackActions,
  StackRouter,
} from '@react-navigation/native';
import fc from 'fast-check';
import { withVisitHistory } from '../../src/navigation/visitHistory.js';

const SCREENS = {
  Downloads: {},
  Party: {},
  Album: {},
  Search: { opensAfresh: true },
  Queue: { immersive: true },
  Lyrics: { immersive: true },
};
const NAMES = Object.keys(SCREENS);
const OPTIONS = {
  routeNames: ['Tabs', ...NAMES],
  routeParamList: {},
  routeGetIdList: {},
};

function startRouter() {
  const stack = StackRouter({});
  const router = withVisitHistory(stack, SCREENS);
  let state = stack.getInitialState(OPTIONS);
  const shown = () => {
    const { name, params } = state.routes.at(-1);
    return name + (params?.id ?? '');
  };
  function dispatch(action) {
    const next = router.getStateForAction(state, action, OPTIONS);
    state = next ?? state;
    return next && shown();
  }
  return {
    dispatch,
    back: () => dispatch(CommonActions.goBack()),
    open: (name, id, pop = true) =>
      dispatch(CommonActions.navigate(name, { id }, { pop })),
    signInAnew() {
      const changes = { ...OPTIONS, routeKeyChanges: OPTIONS.routeNames };
      state = router.getStateForRouteNamesChange(state, changes);
    },
  };
}

test('Back gives the screen before, whatever the way there closed', () => {
  const opening = fc.tuple(
    fc.constantFrom(...NAMES),
    fc.constantFrom(undefined, '1', '2'),
    fc.boolean(),
  );
  fc.assert(
    fc.property(
      fc.array(fc.option(opening, { freq: 3 }), { size: 'max', maxLength: 40 }),
      steps => {
        const { open, back } = startRouter();
        const visited = ['Tabs'];
        for (const step of steps) {
          if (step) {
            const screen = open(...step);
            visited.push(...(screen === visited.at(-1) ? [] : [screen]));
          } else {
            expect(back()).toBe(visited.at(-2) ?? null);
            visited.splice(Math.max(1, visited.length - 1));
          }
        }
      },
    ),
    { seed: 15 },
  );
});

test('closing a screen forgets the visits above it', () => {
  const { open, dispatch, back } = startRouter();
  ['Party', 'Queue', 'Lyrics', 'Queue'].forEach(name => open(name));
  expect(dispatch(StackActions.pop())).toBe('Party');
  expect(back()).toBe('Tabs');
});

test('closing the player gives the page that it was opened from', () => {
  const { open, dispatch } = startRouter();
  ['Queue', 'Album', 'Queue'].forEach(name => open(name));
  expect(dispatch(StackActions.pop())).toBe('Album');
});

test('an entry whose screen is gone leads to the first screen', () => {
  const { open, dispatch } = startRouter();
  open('Party');
  expect(dispatch(CommonActions.reset({ routes: [{ name: 'Welcome' }] }))).toBe(
    'Tabs',
  );
});

test('Back never leads to the screens of an earlier sign-in', () => {
  const { open, signInAnew, back } = startRouter();
  ['Party', 'Downloads'].forEach(name => open(name));
  signInAnew();
  expect(back()).toBeNull();
});
