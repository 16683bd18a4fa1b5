import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../../global/theme.js';
import { IconButton } from '../../ui/IconButton.js';
import { useToast } from '../../ui/useToast.js';
import { ControlsFrame } from '../../world/controls/ControlsFrame.js';
import { useWorld } from '../../world/worldContext.js';
import { BrandingSheet } from '../branding/BrandingSheet.js';
import { useEditor } from '../editorContext.js';
import { PublishSheet } from '../publishing/PublishSheet.js';
import { BudgetSheet } from '../sheets/BudgetSheet.js';
import { useSheetState } from '../sheets/useSheetState.js';
import { BudgetMeter } from './BudgetMeter.js';
import { EditorTopBar } from './EditorTopBar.js';
import { SaveNotice } from './SaveNotice.js';

const VIEW_TURN_ANGLE = Math.PI / 4;
const PORTRAIT_INSETS = { bottom: radii.panel };
const LANDSCAPE_INSETS = { right: radii.panel + spacing.medium };
const TOOL_PROPS = { variant: 'world', size: sizes.touchTarget };

/** The controls over the scene. The panel covers its bottom edge, or in landscape its right edge. */
export function EditingControls({
  isLandscape,
  isSnapping,
  onSnappingChange,
  onWalk,
  captureCover,
}) {
  const insets = useSafeAreaInsets();
  const { cameraRig } = useWorld();
  const { layout } = useEditor();
  const { showToast } = useToast();
  const brandingSheet = useSheetState();
  const budgetSheet = useSheetState();
  const publishSheet = useSheetState();
  const [cover, setCover] = useState(null);

  async function openPublishSheet() {
    try {
      setCover(await captureCover());
    } catch {
      setCover(null);
      showToast("Rotunda couldn't take a picture of this view, so the cover stays as it is.");
    }
    publishSheet.open();
  }

  function toggleSnapping() {
    showToast(isSnapping ? 'Snapping is off' : 'Snapping is on');
    onSnappingChange(!isSnapping);
  }

  const tools = (
    <View style={styles.tools}>
      <BudgetMeter cost={layout.objectCost} onPress={budgetSheet.open} />
      <IconButton
        {...TOOL_PROPS}
        icon="palette-outline"
        label="Name, colour and logo"
        onPress={brandingSheet.open}
      />
      <IconButton
        {...TOOL_PROPS}
        role="switch"
        aria-checked={isSnapping}
        icon={isSnapping ? 'grid' : 'grid-off'}
        label="Snap to grid"
        onPress={toggleSnapping}
      />
      <IconButton
        {...TOOL_PROPS}
        icon="rotate-360"
        label="Turn the view"
        onPress={() => cameraRig.turnTo(cameraRig.orbit.yaw - VIEW_TURN_ANGLE)}
      />
      <IconButton {...TOOL_PROPS} icon="walk" label="Walk through" onPress={onWalk} />
    </View>
  );

  return (
    <>
      <SafeAreaInsetsContext
        value={{ ...insets, ...(isLandscape ? LANDSCAPE_INSETS : PORTRAIT_INSETS) }}
      >
        <ControlsFrame
          top={
            <>
              <EditorTopBar onPublish={openPublishSheet} />
              <SaveNotice />
            </>
          }
          footer={tools}
        />
      </SafeAreaInsetsContext>
      <BrandingSheet key={`branding-${brandingSheet.key}`} {...brandingSheet.props} />
      <BudgetSheet {...budgetSheet.props} />
      <PublishSheet cover={cover} {...publishSheet.props} />
    </>
  );
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
});
