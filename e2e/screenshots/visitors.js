import {
  BODY_PRESETS,
  HAIR_COLORS,
  OUTFIT_COLORS,
  OUTFIT_IDS,
  SKIN_TONES,
} from '@rotunda/protocol/avatarOptions.js';
import { getSuccessBody } from '../../server/test/support/testSessions.js';
import { ARABIC_NAME, JAPANESE_NAME, LONG_NAME } from './sampleText.js';

const VISITORS = [
  {
    displayName: 'Elena',
    right: -2.4,
    ahead: 5.5,
    text: 'Is the keynote here or in Enterprise Plaza?',
  },
  {
    displayName: 'Tom B',
    right: -1.1,
    ahead: 4,
    text: 'Enterprise. Take the blue portal by the pool, it starts at half past.',
  },
  { displayName: JAPANESE_NAME, right: 2.6, ahead: 5, text: 'こんにちは、よろしくお願いします' },
  { displayName: ARABIC_NAME, right: 1.3, ahead: 4.6, text: 'مرحبا بالجميع' },
  { displayName: LONG_NAME, right: 0.4, ahead: 9 },
];

/** Joins the visitors in front of a user who faces -Z. */
export async function addVisitors(server, ownPose, joinAsUser) {
  const visitors = [];
  for (const [index, { displayName, right, ahead, text }] of VISITORS.entries()) {
    const pickOption = (options, step = 1) => options[(index * step + 1) % options.length];
    const user = await server.createUser();
    const avatar = {
      displayName,
      bodyPreset: pickOption(BODY_PRESETS),
      skinTone: pickOption(SKIN_TONES, 3),
      hairColor: pickOption(HAIR_COLORS, 3),
      outfitId: pickOption(OUTFIT_IDS),
      outfitColor: pickOption(OUTFIT_COLORS),
    };
    getSuccessBody(await user.put('/me/avatar').send(avatar));
    const participant = await joinAsUser(user);
    await participant.moveTo({ x: ownPose.x + right, z: ownPose.z - ahead, yaw: -right / 4 });
    visitors.push({ participant, text });
  }
  return visitors;
}
