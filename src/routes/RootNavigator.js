import { NavigationContainer } from '@react-navigation/native';
import { OverlayProvider } from '../components/ui/OverlayProvider.js';
import { useIsSignedIn } from '../data/accessToken.js';
import { CurrentUserContext, useCurrentUserQuery } from '../data/currentUser.js';
import { AccountLoadingScreen } from '../screens/AccountLoadingScreen.js';
import { SignInScreen } from '../screens/SignInScreen.js';
import { LINKING_OPTIONS } from './deepLinks.js';
import { StackNavigator } from './StackNavigator.js';
import { REQUIRED_SCREENS, STACK_SCREENS } from './stackScreens.js';
import { TabNavigator } from './TabNavigator.js';

const PUBLIC_SCREENS = STACK_SCREENS.filter((screen) => screen.isPublic);

function getScreens(user) {
  if (!user) return [{ name: 'SignIn', component: SignInScreen }, ...PUBLIC_SCREENS];
  const requiredScreen = REQUIRED_SCREENS.find((screen) => screen.isRequired(user));
  if (requiredScreen) return [requiredScreen, ...PUBLIC_SCREENS];
  return [{ name: 'Tabs', component: TabNavigator }, ...STACK_SCREENS];
}

export function RootNavigator() {
  return useIsSignedIn() ? <SignedInNavigation /> : <Navigation user={null} />;
}

function SignedInNavigation() {
  const userQuery = useCurrentUserQuery();
  return userQuery.data ? (
    <Navigation user={userQuery.data} />
  ) : (
    <AccountLoadingScreen query={userQuery} />
  );
}

/** A change of the first screen remounts the container, which drops its history and open sheets. */
function Navigation({ user }) {
  const screens = getScreens(user);
  return (
    <CurrentUserContext value={user}>
      <NavigationContainer key={screens[0].name} linking={LINKING_OPTIONS}>
        <OverlayProvider>
          <StackNavigator screens={screens} />
        </OverlayProvider>
      </NavigationContainer>
    </CurrentUserContext>
  );
}
