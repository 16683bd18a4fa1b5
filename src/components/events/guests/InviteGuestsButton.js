import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button.js';
import { useTierGate } from '../../upgrade/useTierGate.js';

export function InviteGuestsButton({ event, variant }) {
  const navigation = useNavigation();
  const { runIfPaid, upgradeSheet } = useTierGate('Inviting guests');
  return (
    <>
      <Button
        variant={variant}
        label="Invite guests"
        onPress={() => runIfPaid(() => navigation.navigate('InviteGuests', { event }))}
      />
      {upgradeSheet}
    </>
  );
}
