import { createContext } from 'react';
import { sizes } from '../../global/theme.js';

/** The bottom padding that keeps scrolling content clear of the tab bar and the home indicator. */
export const BottomInsetContext = createContext(sizes.screenPadding);
