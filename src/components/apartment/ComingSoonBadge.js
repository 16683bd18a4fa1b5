import { Badge } from '../ui/Badge.js';

export function ComingSoonBadge() {
  return <Badge tone="warning" label="Coming soon" />;
}
