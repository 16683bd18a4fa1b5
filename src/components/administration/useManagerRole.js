import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentUser } from '../../data/currentUser.js';

/**
 * Returns the route's `role` parameter, and goes back to the tabs when the user loses that role.
 *
 * @returns {'admin' | 'operator'}
 */
export function useManagerRole() {
  const navigation = useNavigation();
  const { role } = useRoute().params;
  const user = useCurrentUser();
  const hasRole = role === 'admin' ? user.isOrgAdmin : user.isOperator;

  useEffect(() => {
    if (!hasRole) navigation.popTo('Tabs');
  }, [hasRole, navigation]);

  return role;
}
