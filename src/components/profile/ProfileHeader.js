import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../data/currentUser.js';
import { colors, radii, sizes, spacing } from '../../global/theme.js';
import { AvatarPortrait } from '../avatars/AvatarPortrait.js';
import { useOwnCardQuery } from '../contacts/api.js';
import { describeOccupation } from '../contacts/cardText.js';
import { Badge } from '../ui/Badge.js';
import { Button } from '../ui/Button.js';
import { HeaderTitle } from '../ui/HeaderTitle.js';

const MAX_LARGE_NAME_LENGTH = 16;

export function ProfileHeader() {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { jobTitle, company } = useOwnCardQuery().data ?? {};
  const organisationName = user.organisation?.name ?? company;
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <View style={styles.portrait}>
          <AvatarPortrait avatar={user.avatar} size={sizes.portraitLarge} />
        </View>
        <View style={styles.details}>
          <HeaderTitle
            variant={user.displayName.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            title={user.displayName}
            titleLineCount={3}
            subtitle={describeOccupation({ jobTitle, organisationName })}
          />
          <Badge label={user.tier.toUpperCase()} />
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          pill
          variant="onBrand"
          icon="tshirt-crew-outline"
          label="Edit avatar"
          onPress={() => navigation.navigate('EditAvatar')}
        />
        <Button
          pill
          variant="onBrandOutline"
          icon="card-account-details-outline"
          label="My card"
          onPress={() => navigation.navigate('OwnCard')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.medium, paddingTop: spacing.small },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
  portrait: {
    borderWidth: 3,
    borderColor: colors.onBrand,
    borderRadius: radii.pill,
    backgroundColor: colors.onBrand,
  },
  details: { flex: 1, gap: spacing.tiny },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
