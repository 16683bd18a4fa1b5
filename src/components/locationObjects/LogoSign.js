import { getFileCacheKey } from '../presenting/scene/usePictureTexture.js';
import { LogoMark } from '../world/renderer/LogoMark.js';
import { SignQuad } from '../world/renderer/SignQuad.js';

/** Draws the location's logo on `sign`, or the Rotunda mark when it has none. */
export function LogoSign({ sign, logoUrl }) {
  if (!logoUrl) return <LogoMark sign={sign} />;
  return <SignQuad sign={sign} url={logoUrl} cacheKey={getFileCacheKey(logoUrl)} />;
}
