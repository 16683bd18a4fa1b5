import { Button } from '../ui/Button.js';
import { useToast } from '../ui/useToast.js';
import { useTierGate } from '../upgrade/useTierGate.js';
import { useJoinSession } from '../world/useJoinSession.js';
import { APARTMENT_JOIN_PATH } from './api.js';

export function OpenApartmentButton() {
  const { runIfPaid, upgradeSheet } = useTierGate('An apartment');
  const { joinSession, joiningPath } = useJoinSession();
  const { showError } = useToast();

  async function openApartment() {
    try {
      await joinSession(APARTMENT_JOIN_PATH, {}, { replace: true });
    } catch (error) {
      showError(error);
    }
  }

  return (
    <>
      <Button
        icon="door-open"
        label="Open your apartment"
        loading={joiningPath !== null}
        onPress={() => runIfPaid(openApartment)}
      />
      {upgradeSheet}
    </>
  );
}
