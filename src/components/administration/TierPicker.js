import { STORAGE_QUOTA_BYTES } from '@rotunda/protocol/content.js';
import { TIER_LABELS } from '@rotunda/protocol/organisations.js';
import { formatSize } from '../content/contentLabels.js';
import { ListGroup } from '../ui/ListGroup.js';
import { RadioRow } from '../ui/RadioRow.js';
import { Section } from '../ui/Section.js';

function describeTier(tier) {
  return tier === 'free'
    ? 'Joins sessions and events'
    : `Hosts, records and builds · ${formatSize(STORAGE_QUOTA_BYTES[tier])}`;
}

export function TierPicker({ tiers, value, disabled, onChange }) {
  return (
    <Section title="Tier">
      <ListGroup role="radiogroup" aria-label="Tier">
        {tiers.map((tier) => (
          <RadioRow
            key={tier}
            title={TIER_LABELS[tier]}
            subtitle={describeTier(tier)}
            selected={tier === value}
            disabled={disabled}
            onPress={() => onChange(tier)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
