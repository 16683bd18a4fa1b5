import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import sharp from 'sharp';
import { uploadContent } from '../../server/test/support/testContent.js';
import { buildItem, createPublishedLocation } from '../../server/test/support/testLocations.js';
import { signInAs } from './accounts.js';

/** A white, rounded square with the SVG path `logoPath` in `brandColor`, as a PNG. */
export function createLogo({ brandColor, logoPath }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 100 100">
    <rect x="2" y="2" width="96" height="96" rx="24" fill="#fff"/><path d="${logoPath}" fill="${brandColor}"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

function buildProp(propId, x, z) {
  return buildItem('prop', { propId, x, z });
}

export const DEMO_LOCATIONS = [
  {
    email: 'ana@kestrel.example',
    name: 'Kestrel Expo',
    templateId: 'expoHall',
    brandColor: '#0A7C8C',
    logoPath: 'M16 30L50 44L84 30L62 58L50 82L38 58Z',
    items: [
      buildProp('receptionDesk', -2.5, 14),
      buildProp('palm', -4.5, 13.5),
      buildProp('sofa', 2.75, 13.5),
      buildProp('coffeeTable', 2.75, 15.25),
      buildItem('text', { text: 'Welcome to Kestrel', x: -2.5, z: 12.5, elevation: 2.25 }),
      buildItem('outfitRegion', { name: 'Test lab', x: 0, z: 8 }),
      buildItem('character', {
        name: 'Robin',
        x: -1.5,
        z: 16,
        persona: 'The cheerful receptionist of Kestrel Labs.',
        notes: 'Kestrel Labs designs wind turbines.\nThe keynote is at the far end of the hall.',
      }),
    ],
  },
  {
    email: 'joy@harbour.example',
    name: 'Harbour Nights',
    templateId: 'creative',
    brandColor: '#C2187A',
    logoPath: 'M52 14L80 62H52ZM46 30V62H24ZM18 68H82L72 82H28Z',
    items: [
      buildProp('standingTable', -2.5, 12),
      buildProp('standingTable', 2.5, 11),
      buildItem('portal', {
        name: 'Central Plaza',
        targetLocationId: PLAZA_LOCATION_IDS.central,
        x: 4.5,
        z: 13,
        yaw: -Math.PI / 6,
      }),
      buildItem('tableRegion', { name: 'Quiet table', x: -2.5, z: 12 }),
    ],
  },
];

export async function seedLocations(server) {
  for (const location of DEMO_LOCATIONS) {
    const { email, logoPath, ...attributes } = location;
    const owner = await signInAs(server, email);
    const logo = await uploadContent(owner, await createLogo(location), {
      title: `${location.name} logo`,
      scope: 'public',
    });
    await createPublishedLocation(owner, { ...attributes, logoContentId: logo.id });
  }
}
