import { useNavigation } from '@react-navigation/native';
import { TopBar } from '../../world/controls/TopBar.js';

export function PlaybackTopBar({ title = 'Recording', children }) {
  const navigation = useNavigation();
  return (
    <TopBar
      title={title}
      subtitle="Recording · view only"
      backLabel="Close recording"
      onBack={() => navigation.goBack()}
    >
      {children}
    </TopBar>
  );
}
