import { useNavigation } from '@react-navigation/native';
import { Button } from '../ui/Button.js';
import { useTierGate } from '../upgrade/useTierGate.js';

export function NewEventButton() {
  const navigation = useNavigation();
  const { runIfPaid, upgradeSheet } = useTierGate('Hosting an event');
  return (
    <>
      <Button
        pill
        variant="onBrand"
        icon="plus"
        label="New event"
        onPress={() => runIfPaid(() => navigation.navigate('NewEvent'))}
      />
      {upgradeSheet}
    </>
  );
}
