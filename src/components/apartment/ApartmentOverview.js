import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors, durationsMs, radii, spacing } from '../../global/theme.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Text } from '../ui/Text.js';
import { getApartmentCoverUrl } from './api.js';
import { ComingSoonBadge } from './ComingSoonBadge.js';
import { OpenApartmentButton } from './OpenApartmentButton.js';

const COVER_ASPECT_RATIO = 1.6;
const FEATURES = [
  {
    icon: 'account-plus-outline',
    title: 'Invite friends and co-workers',
    subtitle: 'Only people with your link can come in',
  },
  {
    icon: 'movie-open-outline',
    title: 'Watch films together',
    subtitle: 'Everyone sees the same moment',
  },
  {
    icon: 'cube-outline',
    title: 'Share what you make',
    subtitle: 'Place models, images and video',
  },
];

/** `isEnabled` is the server's `apartment` flag. */
export function ApartmentOverview({ isEnabled }) {
  return (
    <ScrollBody footer={isEnabled && <OpenApartmentButton />}>
      <Image
        aria-hidden
        source={getApartmentCoverUrl()}
        transition={durationsMs.quick}
        style={styles.cover}
      />
      <View style={styles.texts}>
        {!isEnabled && <ComingSoonBadge />}
        <Text role="heading" variant="heading">
          A private place of your own
        </Text>
        <Text variant="caption">
          {isEnabled
            ? 'Every Plus and Enterprise member has an apartment.'
            : 'Every Plus and Enterprise member will get an apartment. It opens here as soon as it is ready.'}
        </Text>
      </View>
      <ListGroup>
        {FEATURES.map((feature) => (
          <ListRow key={feature.title} {...feature} />
        ))}
      </ListGroup>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: '100%',
    aspectRatio: COVER_ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: colors.brandTint,
  },
  texts: { gap: spacing.tiny },
});
