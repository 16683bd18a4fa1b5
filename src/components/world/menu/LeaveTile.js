import { useNavigation } from '@react-navigation/native';
import { MenuTile } from './MenuTile.js';

export function LeaveTile() {
  const navigation = useNavigation();
  return (
    <MenuTile icon="exit-to-app" label="Leave" tone="neutral" onPress={() => navigation.goBack()} />
  );
}
