import { POLL_OPTION_COUNT, POLL_QUESTION_LENGTH } from '@rotunda/protocol/facilitation.js';
import { StyleSheet } from 'react-native';
import { selectOpenPoll } from '../facilitation/selectors.js';
import { POLLS_TAB_ID } from '../facilitation/tabIds.js';
import { Button } from '../ui/Button.js';
import { Section } from '../ui/Section.js';
import { Sheet } from '../ui/Sheet.js';
import { SubmitButton } from '../ui/SubmitButton.js';
import { TextField } from '../ui/TextField.js';
import { useConfirmDiscard } from '../ui/useConfirmDiscard.js';
import { useDrawer } from '../world/chat/DrawerProvider.js';
import { useWorldSelector } from '../world/worldContext.js';
import { usePollForm } from './usePollForm.js';

export function NewPollSheet({ visible, onClose }) {
  const hasOpenPoll = useWorldSelector(selectOpenPoll) !== null;
  const { openDrawer } = useDrawer();
  const form = usePollForm(() => {
    onClose();
    openDrawer(POLLS_TAB_ID);
  });
  const confirmClose = useConfirmDiscard(form.hasUnsavedChanges, onClose);

  return (
    <Sheet
      visible={visible}
      title="New poll"
      subtitle={
        hasOpenPoll ? 'Starting it ends the current poll.' : 'Nobody sees who voted for what.'
      }
      onClose={confirmClose}
      footer={<SubmitButton form={form} label="Start poll" />}
    >
      <TextField
        label="Question"
        placeholder="What do you want to ask?"
        maxCharacters={POLL_QUESTION_LENGTH.max}
        {...form.getFieldProps('question')}
      />
      <Section title="Options">
        {form.optionNames.map((name, index) => (
          <TextField
            key={name}
            accessibilityLabel={`Option ${index + 1}`}
            placeholder={`Option ${index + 1}`}
            autoFocus={index >= POLL_OPTION_COUNT.min}
            {...form.getFieldProps(name)}
          />
        ))}
        {form.addOption && (
          <Button
            pill
            variant="tint"
            icon="plus"
            label="Add option"
            onPress={form.addOption}
            style={styles.addButton}
          />
        )}
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start' },
});
