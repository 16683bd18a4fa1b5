import { createContext } from 'react';
import { maxFontScales } from '../../global/theme.js';

export const MaxFontScaleContext = createContext(maxFontScales.text);

/** Limits each Text in `children` to the font scale of a control, for an area that cannot grow. */
export function LimitedFontScale({ children }) {
  return <MaxFontScaleContext value={maxFontScales.control}>{children}</MaxFontScaleContext>;
}
