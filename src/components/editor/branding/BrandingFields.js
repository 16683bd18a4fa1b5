import { LOCATION_NAME_LENGTH, parseHexColor } from '@rotunda/protocol/locationDrafts.js';
import { StyleSheet, View } from 'react-native';
import { brandColorPresets, spacing } from '../../../global/theme.js';
import { ColorSwatch } from '../../avatarSetup/ColorSwatch.js';
import { OptionGroup } from '../../avatarSetup/OptionGroup.js';
import { TextField } from '../../ui/TextField.js';
import { LogoField } from './LogoField.js';

/** The name, colour and logo fields of a form with `getBrandingValues`. `children` follow the name. */
export function BrandingFields({ form, children }) {
  const color = parseHexColor(form.values.colorText);
  return (
    <>
      <TextField
        label="World name"
        placeholder="Shown on its sign and on Explore"
        autoCapitalize="words"
        maxCharacters={LOCATION_NAME_LENGTH.max}
        {...form.getFieldProps('name')}
      />
      {children}
      <View style={styles.color}>
        <OptionGroup
          title="Brand colour"
          labels={brandColorPresets}
          value={color}
          onChange={(preset) => form.setValue('colorText', preset)}
          renderOption={(preset) => <ColorSwatch color={preset} />}
        />
        <TextField
          accessibilityLabel="Hex colour"
          icon="eyedropper-variant"
          placeholder="Or a hex code, like #0A7C66"
          autoCapitalize="characters"
          autoCorrect={false}
          trailing={
            color && (
              <View style={styles.sample}>
                <ColorSwatch color={color} />
              </View>
            )
          }
          {...form.getFieldProps('colorText')}
        />
      </View>
      <LogoField
        contentId={form.values.logoContentId}
        onChange={(contentId) => form.setValue('logoContentId', contentId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  color: { gap: spacing.small },
  sample: { paddingHorizontal: spacing.small },
});
