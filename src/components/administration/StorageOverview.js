import { STORAGE_QUOTA_BYTES } from '@rotunda/protocol/content.js';
import { StyleSheet } from 'react-native';
import { getAccountName } from '../../global/formatters.js';
import { spacing } from '../../global/theme.js';
import { formatSize } from '../content/contentLabels.js';
import { Card } from '../ui/Card.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ProgressBar } from '../ui/ProgressBar.js';
import { QueryState } from '../ui/QueryState.js';
import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { AccountRow } from './AccountRow.js';
import { useOrganisationStorageQuery } from './api.js';

/** A downgraded member can hold files with a quota of zero. */
function getUsedFraction(usedBytes, quotaBytes) {
  return usedBytes / Math.max(quotaBytes, 1);
}

export function StorageOverview() {
  return (
    <QueryState query={useOrganisationStorageQuery()} errorTitle="The storage use didn't load">
      {({ usedBytes, quotaBytes, sharedBytes, largestOwners }) => (
        <>
          <Card>
            <Text variant="heading">
              {formatSize(usedBytes)}{' '}
              <Text variant="caption">of {formatSize(quotaBytes)} used</Text>
            </Text>
            <ProgressBar label="Storage used" progress={getUsedFraction(usedBytes, quotaBytes)} />
            <Text variant="metadata">
              {formatSize(sharedBytes)} of it is shared with the organisation. Each member's tier
              sets their own allowance.
            </Text>
          </Card>
          {largestOwners.length > 0 && (
            <Section title="Using the most">
              <ListGroup>
                {largestOwners.map((owner) => (
                  <OwnerRow key={owner.user.id} {...owner} />
                ))}
              </ListGroup>
            </Section>
          )}
        </>
      )}
    </QueryState>
  );
}

function OwnerRow({ user, usedBytes }) {
  return (
    <AccountRow account={user} value={formatSize(usedBytes)}>
      <ProgressBar
        label={`Storage used by ${getAccountName(user)}`}
        progress={getUsedFraction(usedBytes, STORAGE_QUOTA_BYTES[user.tier])}
        style={styles.ownerBar}
      />
    </AccountRow>
  );
}

const styles = StyleSheet.create({
  ownerBar: { marginTop: spacing.tiny },
});
