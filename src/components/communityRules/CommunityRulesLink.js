import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors, sizes } from '../../global/theme.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

export function CommunityRulesLink() {
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('CommunityRules')}
      style={styles.link}
    >
      <Text variant="metadata" align="center">
        By continuing you accept the{' '}
        <Text variant="count" color={colors.actionText}>
          community rules
        </Text>
        .
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
