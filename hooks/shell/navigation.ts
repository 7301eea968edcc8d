import {
  CommonActions,
  createNavigationContainerRef,
  getActionFromState,
  getStateFromPath,
} from '@react-navigation/native';
import { PATHS } from '@/constants/paths';
import type { Destinations, Routes } from '@/types/navigation';

export const navigationRef = createNavigationContainerRef<Routes>();

type Params<Name extends keyof Destinations> = undefined extends Destinations[Name]
  ? [params?: Destinations[Name]]
  : [params: Destinations[Name]];

/** Navigates to screen `name`. A tab opened without `params` keeps its current ones. */
export function openScreen<Name extends keyof Destinations>(
  name: Name,
  ...[params]: Params<Name>
): void {
  navigationRef.dispatch(
    name in PATHS.screens.Tabs.screens
      ? CommonActions.navigate(
          'Tabs',
          { screen: name, params, merge: params === undefined },
          { pop: true },
        )
      : CommonActions.navigate(name, params),
  );
}

/** Navigates to `name` and removes the current screen from the history. */
export function replaceScreen<Name extends keyof Destinations>(
  name: Name,
  ...params: Params<Name>
): void {
  goBack();
  openScreen(name, ...params);
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
  else openScreen('Home');
}

/** Replaces all screens with a new Home. `DeleteAccount` stays, because it outlives the session. */
export function resetScreens(): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const keptRoutes = routes.filter(({ name }) => name === 'DeleteAccount');
  navigationRef.resetRoot({
    routes: [{ name: 'Tabs' }, ...keptRoutes.map(({ key, name }) => ({ key, name }))],
  });
}

/** Navigates to an in-app `path`, such as `/listing/abc`. */
export function openPath(path: string): void {
  const state = getStateFromPath<Routes>(path, PATHS);
  const action = state && getActionFromState(state, PATHS);
  if (action) navigationRef.dispatch(action);
}
