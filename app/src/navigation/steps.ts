import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

// A browser gains an entry in its history whenever a navigator's `history` grows, which a stack's does only by a screen.

const STEP = 'STEP';

/** Sets a screen's parameters, as a change that Back undoes. */
export const stepTo = (params: object) => ({ type: STEP, payload: { params } });

type Stepped = NavigationState['routes'][number] & { earlier?: (object | undefined)[] };

export const hasSteps = (route?: Stepped) => Boolean(route?.earlier?.length);

const counted = <State extends NavigationState>(state: State): State => ({
  ...state,
  history: state.routes.flatMap(({ key, earlier = [] }: Stepped) => [...earlier.map(() => key), key]),
});

function withRoute<State extends NavigationState>(state: State, changed: Stepped) {
  return counted({ ...state, routes: state.routes.map((route) => (route.key === changed.key ? changed : route)) });
}

/** For a stack, whose screens then each remember their steps. */
export function withSteps<State extends NavigationState, Action extends NavigationAction>(
  stack: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getInitialState: (options) => counted(stack.getInitialState(options)),
    getRehydratedState: (state, options) =>
      state.stale === false
        ? stack.getRehydratedState(state, options)
        : counted(stack.getRehydratedState(state, options)),
    getStateForRouteFocus(state, key) {
      const next = stack.getStateForRouteFocus(state, key);
      return next === state ? state : counted(next);
    },
    getStateForAction(state, action, options) {
      const top: Stepped = state.routes[state.index];
      const { params, earlier = [] } = top;
      if (action.type === STEP) {
        const change = (action as ReturnType<typeof stepTo>).payload.params;
        return withRoute(state, { ...top, params: { ...params, ...change }, earlier: [...earlier, params] });
      }
      if (action.type === 'GO_BACK' && hasSteps(top)) {
        return withRoute(state, { ...top, params: earlier.at(-1), earlier: earlier.slice(0, -1) });
      }
      const next = stack.getStateForAction(state, action, options);
      return next && next !== state && next.stale === false ? counted(next) : next;
    },
  };
}
