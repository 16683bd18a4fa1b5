import { useNavigation } from '@react-navigation/native';
import { useTierGate } from '../upgrade/useTierGate.js';

/** `openStartSession()` opens the form, or for a free user `upgradeSheet`, which the caller renders. */
export function useStartSessionAction() {
  const navigation = useNavigation();
  const { isPaid, runIfPaid, upgradeSheet } = useTierGate('Hosting a session');
  const openStartSession = () => runIfPaid(() => navigation.navigate('StartSession'));
  return { canHost: isPaid, openStartSession, upgradeSheet };
}
