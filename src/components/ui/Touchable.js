import { createContext, useContext, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { opacities } from '../../global/theme.js';

/** True while a finger holds a gesture. Android then sends other fingers only to gesture handlers. */
export const IsGestureHeldContext = createContext(false);

/** A Pressable with the button role that dims while it is pressed. */
export function Touchable({ style, onPress, children, ...pressableProps }) {
  const isGestureHeld = useContext(IsGestureHeldContext);
  const [isTapped, setIsTapped] = useState(false);
  if (isTapped && !isGestureHeld) setIsTapped(false);

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, (pressed || isTapped) && styles.pressed]}
      onPress={isGestureHeld ? undefined : onPress}
      {...pressableProps}
    >
      {children}
      {isGestureHeld && (
        <TapTarget
          enabled={!pressableProps.disabled}
          onTap={onPress}
          onTappedChange={setIsTapped}
        />
      )}
    </Pressable>
  );
}

function TapTarget({ enabled, onTap, onTappedChange }) {
  const gesture = useTapGesture({
    enabled,
    runOnJS: true,
    onBegin: () => onTappedChange(true),
    onActivate: () => onTap?.(),
    onFinalize: () => onTappedChange(false),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
});
