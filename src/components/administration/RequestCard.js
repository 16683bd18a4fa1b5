import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../global/formatters.js';
import { spacing } from '../../global/theme.js';
import { ListGroup } from '../ui/ListGroup.js';
import { Text } from '../ui/Text.js';
import { AccountRow } from './AccountRow.js';

/** Who made a request and when, above the buttons in `children`. */
export function RequestCard({ request, badge, children }) {
  return (
    <ListGroup>
      <AccountRow account={request.user} accessory={badge}>
        <Text variant="metadata">Asked on {formatDay(request.requestedAt)}</Text>
      </AccountRow>
      <View style={styles.buttons}>{children}</View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingBottom: spacing.small,
  },
});
