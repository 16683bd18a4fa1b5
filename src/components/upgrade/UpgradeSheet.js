import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { RequestUpgradeButton } from './RequestUpgradeButton.js';
import { UpgradeBenefits } from './UpgradeBenefits.js';

export function UpgradeSheet({ visible, featureName, onClose }) {
  return (
    <Sheet
      visible={visible}
      title="Host and build with Plus"
      onClose={onClose}
      footer={
        <>
          <RequestUpgradeButton />
          <Button variant="outline" label="Keep exploring" onPress={onClose} />
        </>
      }
    >
      <Text>{featureName} needs Plus or Enterprise.</Text>
      <UpgradeBenefits />
    </Sheet>
  );
}
