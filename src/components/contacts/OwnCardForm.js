import {
  COMPANY_LENGTH,
  JOB_TITLE_LENGTH,
  getCardErrors,
  normalizeCard,
} from '@rotunda/protocol/cards.js';
import { useCurrentUser } from '../../data/currentUser.js';
import { Card } from '../ui/Card.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Section } from '../ui/Section.js';
import { SubmitButton } from '../ui/SubmitButton.js';
import { Text } from '../ui/Text.js';
import { TextField } from '../ui/TextField.js';
import { useCloseScreen } from '../ui/useCloseScreen.js';
import { useForm } from '../ui/useForm.js';
import { useToast } from '../ui/useToast.js';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard.js';
import { saveOwnCard } from './api.js';
import { CardHeader } from './CardHeader.js';

function buildPreview({ displayName, avatar, organisation }, values) {
  const { jobTitle, company } = normalizeCard(values);
  return {
    displayName,
    avatar,
    jobTitle,
    organisationName: organisation?.name ?? company,
    isOrganisationVerified: organisation !== null,
  };
}

/** Fills a StackScreen that has `scroll={false}`. */
export function OwnCardForm({ savedFields }) {
  const closeScreen = useCloseScreen();
  const user = useCurrentUser();
  const { showToast } = useToast();
  const form = useForm({
    initialValues: savedFields,
    validate: getCardErrors,
    async onSubmit(values) {
      await saveOwnCard(values);
      showToast('Your card is saved.', { tone: 'success' });
      closeScreen();
    },
  });
  useUnsavedChangesGuard(form.hasUnsavedChanges);

  return (
    <ScrollBody footer={<SubmitButton form={form} label="Save card" />}>
      <Card>
        <CardHeader card={buildPreview(user, form.values)} />
      </Card>
      <TextField
        label="Job title"
        placeholder="What you do"
        textContentType="jobTitle"
        maxCharacters={JOB_TITLE_LENGTH.max}
        {...form.getFieldProps('jobTitle')}
      />
      {!user.organisation && (
        <TextField
          label="Organisation"
          placeholder="Where you work"
          textContentType="organizationName"
          autoCapitalize="words"
          maxCharacters={COMPANY_LENGTH.max}
          {...form.getFieldProps('company')}
        />
      )}
      <Section title="Only for your contacts">
        <Text variant="caption">
          People see these and your email, {user.email}, only when you both agree to exchange
          details.
        </Text>
      </Section>
      <TextField
        label="Phone"
        placeholder="Optional"
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        {...form.getFieldProps('phone')}
      />
      <TextField
        label="Website"
        placeholder="Optional"
        icon="web"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('website')}
      />
    </ScrollBody>
  );
}
