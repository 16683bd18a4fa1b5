import { Button } from '../ui/Button.js';
import { useSuspensionActions } from './useSuspensionActions.js';

export function MemberSuspensionButton({ member }) {
  const { confirmSuspension, confirmLift, isPending } = useSuspensionActions(member);
  return member.isSuspended ? (
    <Button variant="outline" label="Lift suspension" loading={isPending} onPress={confirmLift} />
  ) : (
    <Button
      variant="dangerOutline"
      label="Suspend"
      loading={isPending}
      onPress={confirmSuspension}
    />
  );
}
