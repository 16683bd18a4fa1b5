import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import upgradeCover from '../../../assets/images/upgradeCover.jpg';
import { colors, spacing } from '../../global/theme.js';
import { Badge } from '../ui/Badge.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { RequestUpgradeButton } from './RequestUpgradeButton.js';
import { UpgradeBenefits } from './UpgradeBenefits.js';

const COVER_ASPECT_RATIOS = { regular: 2.1, compact: 3.8 };

/** Below this window height, the regular cover pushes the button behind the tab bar. */
const MIN_REGULAR_HEIGHT = 740;

/** What a free user sees in place of a paid tool. Only its button calls the server. */
export function UpgradeCard() {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const aspectRatio = isCompact ? COVER_ASPECT_RATIOS.compact : COVER_ASPECT_RATIOS.regular;
  return (
    <Card padded={false}>
      <Image aria-hidden source={upgradeCover} style={[styles.cover, { aspectRatio }]} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <Badge label="PLUS" />
          <Text role="heading" variant="heading">
            Host and build with Plus
          </Text>
        </View>
        <UpgradeBenefits />
        <RequestUpgradeButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', backgroundColor: colors.actionTint },
  body: { gap: spacing.medium, padding: spacing.large },
  heading: { gap: spacing.small },
});
