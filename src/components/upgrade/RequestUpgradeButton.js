import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../../data/apiError.js';
import { useCurrentUser } from '../../data/currentUser.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';
import { FieldError } from '../ui/FieldError.js';
import { requestUpgrade } from './api.js';

export function RequestUpgradeButton() {
  const { organisation } = useCurrentUser();
  const mutation = useMutation({ mutationFn: requestUpgrade });

  if (mutation.isSuccess) {
    const recipients = organisation ? `the admins of ${organisation.name}` : 'the Rotunda team';
    return (
      <Banner
        tone="success"
        icon="check-circle-outline"
        message={`Request sent to ${recipients}. We'll email you their answer.`}
      />
    );
  }
  return (
    <>
      <FieldError message={mutation.error && getErrorMessage(mutation.error)} />
      <Button
        label="Request an upgrade"
        loading={mutation.isPending}
        onPress={() => mutation.mutate()}
      />
    </>
  );
}
