import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../../global/theme.js';
import { IsGestureHeldContext } from '../../ui/Touchable.js';
import { useIsLandscape } from '../../ui/useIsLandscape.js';

/** A Joystick calls this setter, so that the other thumb can press the frame's buttons. */
export const SetIsJoystickHeldContext = createContext(null);

/**
 * Lays controls out over a scene inside the safe area. Touches between them reach the scene.
 * A `panel` fills the space between `top` and `bottomEnd`, or in landscape the half beside them.
 */
export function ControlsFrame({ top, panel, bottomStart, bottomEnd, footer }) {
  const insets = useSafeAreaInsets();
  const [isJoystickHeld, setIsJoystickHeld] = useState(false);
  const panelStyles = useIsLandscape() ? landscapePanelStyles : portraitPanelStyles;
  const padding = {
    paddingTop: Math.max(insets.top + spacing.tiny, spacing.medium),
    paddingBottom: insets.bottom + spacing.medium,
    paddingLeft: Math.max(insets.left, spacing.medium),
    paddingRight: Math.max(insets.right, spacing.medium),
  };
  return (
    <IsGestureHeldContext value={isJoystickHeld}>
      <View style={[StyleSheet.absoluteFill, styles.frame, padding]}>
        <View style={styles.area}>
          <View style={[styles.top, panel && panelStyles.top]}>{top}</View>
          {panel && <View style={panelStyles.panel}>{panel}</View>}
          <View style={styles.bottomStart}>
            <SetIsJoystickHeldContext value={setIsJoystickHeld}>
              {bottomStart}
            </SetIsJoystickHeldContext>
          </View>
          <View style={panel ? panelStyles.bottomEnd : styles.bottomEnd}>{bottomEnd}</View>
        </View>
        {footer}
      </View>
    </IsGestureHeldContext>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.large, pointerEvents: 'box-none' },
  area: { flex: 1, pointerEvents: 'box-none' },
  top: { gap: spacing.small, pointerEvents: 'box-none' },
  bottomStart: {
    position: 'absolute',
    start: spacing.medium,
    bottom: 0,
    gap: spacing.small,
    pointerEvents: 'box-none',
  },
  bottomEnd: { position: 'absolute', end: spacing.tiny, bottom: 0, pointerEvents: 'box-none' },
});

const portraitPanelStyles = StyleSheet.create({
  top: { marginBottom: spacing.small },
  panel: { flex: 1 },
  bottomEnd: { marginTop: spacing.medium },
});

const landscapePanelStyles = StyleSheet.create({
  top: { width: '50%', paddingEnd: spacing.medium },
  panel: { position: 'absolute', top: 0, bottom: 0, end: 0, width: '50%' },
  bottomEnd: { position: 'absolute', start: 0, bottom: 0, width: '50%' },
});
