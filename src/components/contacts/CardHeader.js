import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { Text } from '../ui/Text.js';
import { CardOccupation } from './CardOccupation.js';

export function CardHeader({ card }) {
  return (
    <View style={styles.header}>
      <AvatarPortrait avatar={card.avatar} size={sizes.portraitLarge} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {card.displayName}
        </Text>
        <CardOccupation card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  texts: { flex: 1 },
});
