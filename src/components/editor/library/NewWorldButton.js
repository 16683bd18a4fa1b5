import { useNavigation } from '@react-navigation/native';
import { Button } from '../../ui/Button.js';

export function NewWorldButton() {
  const navigation = useNavigation();
  return (
    <Button
      pill
      variant="onBrand"
      icon="plus"
      label="New"
      accessibilityLabel="New world"
      onPress={() => navigation.navigate('NewWorld')}
    />
  );
}
