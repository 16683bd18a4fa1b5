import { colors } from '../../../global/theme.js';
import { LogoSign } from '../../locationObjects/LogoSign.js';
import { DEFAULT_SIGN_TEXT_COLOR } from '../../scene/signGeometry.js';
import { ScreenQuad } from './ScreenQuad.js';
import { SignQuad } from './SignQuad.js';
import { getSignImageUrl } from './signImageUrl.js';
import { useTexture } from './useTexture.js';

/** Draws the logo and the location's name on the signs, and `title` on the idle screens. */
export function SceneSigns({ layout, location, title }) {
  return (
    <>
      {layout.signs.map((sign) =>
        sign.role === 'logo' ? (
          <LogoSign key={sign.id} sign={sign} logoUrl={location.logoUrl} />
        ) : (
          <TitleSign key={sign.id} sign={sign} text={location.name} />
        ),
      )}
      {layout.screens.map((screen) => (
        <IdleScreen key={screen.id} screen={screen} location={location} title={title} />
      ))}
    </>
  );
}

function TitleSign({ sign, text }) {
  const color = sign.textColor ?? DEFAULT_SIGN_TEXT_COLOR;
  return <SignQuad sign={sign} url={getSignImageUrl(sign, { style: 'title', text, color })} />;
}

function IdleScreen({ screen, location, title }) {
  const { texture } = useTexture(
    getSignImageUrl(screen, {
      style: 'screen',
      text: title,
      caption: title === location.name ? screen.name : location.name,
      color: location.brandColor ?? colors.brand,
    }),
  );
  return texture && <ScreenQuad isIdle screen={screen} map={texture} />;
}
