import { DISPLAY_NAME_LENGTH } from '@rotunda/protocol/limits.js';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { AppearanceOptions } from '../components/avatarSetup/AppearanceOptions.js';
import { AvatarPreview } from '../components/avatarSetup/AvatarPreview.js';
import { AvatarSetupHeader } from '../components/avatarSetup/AvatarSetupHeader.js';
import { useAvatarForm } from '../components/avatarSetup/useAvatarForm.js';
import { Panel } from '../components/ui/Panel.js';
import { ScrollBody } from '../components/ui/ScrollBody.js';
import { SubmitButton } from '../components/ui/SubmitButton.js';
import { TextField } from '../components/ui/TextField.js';
import { colors, sizes, spacing } from '../global/theme.js';

/** Creates the avatar on the first run, and edits it from Profile. */
export function AvatarSetupScreen() {
  const form = useAvatarForm();
  const { avatar } = form.values;

  const footer = (
    <SubmitButton form={form} label={form.isEditing ? 'Save changes' : 'Save and explore'} />
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <AvatarSetupHeader isEditing={form.isEditing}>
        <AvatarPreview avatar={avatar} framing={form.framing} />
      </AvatarSetupHeader>
      <Panel style={styles.panel}>
        <ScrollBody footer={footer} contentStyle={styles.content}>
          <TextField
            ref={form.nameInputRef}
            label="Display name"
            placeholder="The name others will see"
            maxCharacters={DISPLAY_NAME_LENGTH.max}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
            {...form.getFieldProps('displayName')}
          />
          <AppearanceOptions avatar={avatar} onChange={form.setAvatarField} />
        </ScrollBody>
      </Panel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  panel: { flex: 1, marginTop: -sizes.panelOverlap },
  content: { gap: spacing.small },
});
