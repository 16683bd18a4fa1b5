import { MAX_PARTICIPANTS, MIN_PARTICIPANTS, TITLE_LENGTH } from '@rotunda/protocol/limits.js';
import { ListGroup } from '../ui/ListGroup.js';
import { ListRow } from '../ui/ListRow.js';
import { ScrollBody } from '../ui/ScrollBody.js';
import { Section } from '../ui/Section.js';
import { Stepper } from '../ui/Stepper.js';
import { SubmitButton } from '../ui/SubmitButton.js';
import { SwitchRow } from '../ui/SwitchRow.js';
import { TextField } from '../ui/TextField.js';
import { isSettingEditable } from './sessionSettings.js';
import { VisibilityField } from './VisibilityField.js';

/**
 * The form of Start a session, and with `session` that of Session settings. It fills a StackScreen
 * that has `scroll={false}`. `children` follow the text fields, which stay above the keyboard.
 */
export function SessionForm({ form, session, submitLabel, children }) {
  const isEditable = (settingName) => isSettingEditable(session?.kind ?? 'hosted', settingName);

  return (
    <ScrollBody footer={<SubmitButton form={form} label={submitLabel} summarizesErrors />}>
      {isEditable('title') && (
        <TextField
          label="Title"
          maxCharacters={TITLE_LENGTH.max}
          selectTextOnFocus={!session && !form.isDirty}
          enterKeyHint="done"
          {...form.getFieldProps('title')}
        />
      )}
      {isEditable('visibility') && (
        <VisibilityField form={form} savedVisibility={session?.visibility} />
      )}
      {children}
      {isEditable('maxParticipants') && (
        <Section title="Size">
          <ListGroup>
            <ListRow
              icon="account-group-outline"
              title="Maximum people"
              subtitle={`From ${MIN_PARTICIPANTS} to ${MAX_PARTICIPANTS}`}
              trailing={
                <Stepper
                  label="maximum people"
                  min={MIN_PARTICIPANTS}
                  max={MAX_PARTICIPANTS}
                  {...form.getControlProps('maxParticipants')}
                />
              }
            />
            {isEditable('persistent') && (
              <SwitchRow
                icon="pin-outline"
                title="Keep this session"
                subtitle="It stays when everyone leaves"
                {...form.getControlProps('persistent')}
              />
            )}
          </ListGroup>
        </Section>
      )}
      <Section title="Permissions">
        <ListGroup>
          {isEditable('allowNonHostLocation') && (
            <SwitchRow
              title="Non-hosts may change location"
              subtitle="Everyone moves together"
              {...form.getControlProps('allowNonHostLocation')}
            />
          )}
          <SwitchRow
            title="Non-hosts may load content"
            subtitle="Models, images and video"
            {...form.getControlProps('allowNonHostContent')}
          />
        </ListGroup>
      </Section>
    </ScrollBody>
  );
}
