import { Button } from '../../ui/Button.js';
import { StatusCard } from '../controls/StatusCard.js';

export function GraphicsErrorCard({ onRetry }) {
  return (
    <StatusCard
      icon="cube-off-outline"
      title="3D isn't working"
      message="This phone couldn't draw the scene. Closing other apps can help."
    >
      <Button variant="onBrand" label="Try again" onPress={onRetry} />
    </StatusCard>
  );
}
