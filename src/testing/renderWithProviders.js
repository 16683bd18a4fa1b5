import {
  createNavigationContainerRef,
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';
import { AppProviders } from '../AppProviders.js';
import { OverlayProvider } from '../components/ui/OverlayProvider.js';
import { CurrentUserContext } from '../data/currentUser.js';
import { buildUser } from './buildUser.js';
import { createTestServices } from './createTestServices.js';

/** A stack without cards, whose transition timers would update state outside `act`. */
function TestStackNavigator(navigatorProps) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    navigatorProps,
  );
  return (
    <NavigationContent>
      {state.routes.map(({ key }) => (
        <Fragment key={key}>{descriptors[key].render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

const Stack = createNavigatorFactory(TestStackNavigator)();

function EmptyScreen() {
  return null;
}

/**
 * Renders `element` with the app's providers as the route 'Subject', above an empty route 'Tabs'.
 *
 * @param {import('react').ReactElement} element
 * @param {object} [options]
 * @param {object | null} [options.user] What `useCurrentUser` returns.
 * @param {object} [options.services] Added to the default test services.
 * @param {object} [options.params] What `useRoute().params` returns.
 * @param {string[]} [options.routeNames] Empty screens that `element` may navigate to.
 * @returns The render result, with `navigation` (see `getCurrentRoute`).
 */
export async function renderWithProviders(
  element,
  { user = buildUser(), services, params, routeNames = [] } = {},
) {
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };

  const result = await render(
    <AppProviders services={createTestServices(services)}>
      <CurrentUserContext value={user}>
        <NavigationContainer ref={navigation} initialState={initialState}>
          <OverlayProvider>
            <Stack.Navigator>
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
              {['Tabs', ...routeNames].map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
          </OverlayProvider>
        </NavigationContainer>
      </CurrentUserContext>
    </AppProviders>,
  );
  return { ...result, navigation };
}
