import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { durationsMs } from '../../global/theme.js';
import { useIsScreenFocused } from '../../global/useIsScreenFocused.js';
import { SheetPanel } from './SheetPanel.js';

/**
 * A panel that slides up over the screen. Its content is mounted only while it shows, and it hides
 * while another screen covers its own. The backdrop, a downward drag and the Android back button
 * call `onClose`.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} [props.title] Without a title, name the sheet with `accessibilityLabel`.
 * @param {import('react').ReactNode} [props.footer] Stays below the content and above the keyboard.
 * @param {boolean} [props.scroll] False gives the children a fixed, unpadded area for their own list.
 * @param {number | string} [props.height] By default the content's, or a fixed one without `scroll`.
 * @param {boolean} [props.dimmed] False leaves the backdrop clear, and in landscape moves the
 *   sheet to the side, so that the scene stays visible.
 */
export function Sheet({ visible, ...panelProps }) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isOpen = useIsScreenFocused() && Boolean(visible);
  const isMounted = useIsMounted(isOpen);

  // A closing sheet keeps its last content, because its owner has usually cleared that state.
  const lastOpenProps = useRef(panelProps);
  useEffect(() => {
    if (isOpen) lastOpenProps.current = panelProps;
  });

  // A keyboard that is already open would cover the sheet. This runs before its content mounts.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isMounted) return null;
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel isOpen={isOpen} {...(isOpen ? panelProps : lastOpenProps.current)} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

/** Returns true while `isOpen`, and during the closing animation after it. */
function useIsMounted(isOpen) {
  const [wasOpen, setWasOpen] = useState(isOpen);
  const isMotionReduced = useReducedMotion();
  if (isOpen && !wasOpen) setWasOpen(true);
  const isClosing = wasOpen && !isOpen && !isMotionReduced;

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setWasOpen(false), durationsMs.slide);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return isOpen || isClosing;
}
