import { StyleSheet, View } from 'react-native';
import { spacing } from '../../global/theme.js';
import { IconTile } from '../ui/IconTile.js';
import { Text } from '../ui/Text.js';

const BENEFITS = [
  {
    icon: 'lock-outline',
    title: 'Private sessions',
    detail: 'Invite-only, organisation or password',
  },
  { icon: 'cast', title: 'Stream and present', detail: 'Video and slides on any screen' },
  {
    icon: 'record-circle-outline',
    title: 'Spatial recording',
    detail: 'Walk through a session again later',
  },
  { icon: 'cube-outline', title: 'Your own worlds', detail: 'Upload models, images and video' },
];

export function UpgradeBenefits() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, detail }) => (
        <View key={title} style={styles.benefit}>
          <IconTile icon={icon} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="metadata">{detail}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  texts: { flex: 1 },
});
