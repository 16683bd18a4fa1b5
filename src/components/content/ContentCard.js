import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../data/currentUser.js';
import { colors, durationsMs, sizes, spacing } from '../../global/theme.js';
import { Card } from '../ui/Card.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { CONTENT_TYPES, formatContentSummary, SCOPES } from './contentLabels.js';

const THUMBNAIL_ASPECT_RATIO = 1.6;

export function ContentCard({ item, onPress }) {
  const isOwnItem = useCurrentUser().id === item.ownerId;
  const summary = formatContentSummary(item);
  const scope = SCOPES[item.scope];
  const attribution = isOwnItem ? scope.label : `by ${item.ownerName}`;

  return (
    <Touchable
      aria-label={`${item.title}, ${summary}, ${attribution}`}
      onPress={onPress}
      style={styles.fill}
    >
      <Card padded={false} style={styles.fill}>
        <View style={styles.thumbnail}>
          <Icon
            name={CONTENT_TYPES[item.type].icon}
            size={sizes.iconTile}
            color={colors.actionText}
          />
          <Image
            source={item.thumbnailUrl}
            recyclingKey={item.id}
            contentPosition={item.type === 'slides' ? 'top left' : 'center'}
            cachePolicy="memory"
            transition={durationsMs.quick}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View style={styles.caption}>
          <Text variant="label" numberOfLines={1}>
            {item.title}
          </Text>
          <View style={styles.summaryRow}>
            <Text variant="metadata" numberOfLines={1} style={styles.summary}>
              {summary}
            </Text>
            <Icon name={scope.icon} size={sizes.iconSmall} />
          </View>
          {!isOwnItem && (
            <Text variant="metadata" numberOfLines={1}>
              {attribution}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  thumbnail: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.actionTint,
  },
  caption: { paddingHorizontal: spacing.medium, paddingVertical: spacing.small },
  summaryRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
  summary: { flex: 1 },
});
