import { useCurrentUser } from '../../data/currentUser.js';
import { Section } from '../ui/Section.js';
import { SegmentedControl } from '../ui/SegmentedControl.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';
import { useTierGate } from '../upgrade/useTierGate.js';
import { VISIBILITIES } from './sessionText.js';

/** Edits the form's `visibility` and `password`. */
export function VisibilityField({ form, savedVisibility }) {
  const { orgId } = useCurrentUser();
  // A host who was downgraded keeps their session, and can only make it public.
  const { runIfPaid, upgradeSheet } = useTierGate('Limiting who can join');
  const { visibility } = form.values;
  const hasSavedPassword = savedVisibility === 'password';
  const options = Object.entries(VISIBILITIES)
    .filter(([value]) => value !== 'org' || orgId)
    .map(([value, { label }]) => ({ value, label }));

  function setVisibility(nextVisibility) {
    form.setValue('visibility', nextVisibility);
    if (nextVisibility !== 'password') form.setValue('password', '');
  }

  function selectVisibility(nextVisibility) {
    const needsPaidTier = nextVisibility !== 'public' && nextVisibility !== savedVisibility;
    if (needsPaidTier) runIfPaid(() => setVisibility(nextVisibility));
    else setVisibility(nextVisibility);
  }

  return (
    <Section title="Who can join">
      <SegmentedControl
        label="Who can join"
        options={options}
        value={visibility}
        onChange={selectVisibility}
      />
      <Text variant="metadata">{VISIBILITIES[visibility].description}</Text>
      {visibility === 'password' && (
        <TextField
          password
          icon="lock-outline"
          accessibilityLabel="Session password"
          placeholder={hasSavedPassword ? 'New password' : 'Choose a password'}
          hint={hasSavedPassword && 'Leave it blank to keep the current password.'}
          autoFocus={!hasSavedPassword}
          autoComplete="off"
          enterKeyHint="done"
          {...form.getFieldProps('password')}
        />
      )}
      {upgradeSheet}
    </Section>
  );
}
