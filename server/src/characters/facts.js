import { FULL_TURN, normalizeAngle } from '#protocol/shapes.js';
import { listLiveSessions } from '../sessions/service.js';
import { searchFacts } from './queries.js';

/**
 * Something that a character can say. `keywords` replaces `text` in the search.
 *
 * @typedef {{ text: string, keywords?: string }} Fact
 */

const MAX_FACT_COUNT = 5;
const MAX_LISTED_SESSIONS = 4;

/** In order of increasing yaw from straight ahead. */
const DIRECTION_NAMES = [
  'straight ahead',
  'ahead on your left',
  'to your left',
  'behind you on the left',
  'behind you',
  'behind you on the right',
  'to your right',
  'ahead on your right',
];

function describeDirection(pose, target) {
  const offsetX = target.x - pose.x;
  const offsetZ = target.z - pose.z;
  const distance = Math.round(Math.hypot(offsetX, offsetZ));
  if (distance < 2) return 'right here';
  const turnFraction = normalizeAngle(Math.atan2(offsetX, offsetZ) - pose.yaw) / FULL_TURN;
  return `about ${distance} metres ${DIRECTION_NAMES.at(Math.round(turnFraction * DIRECTION_NAMES.length))}`;
}

function getDirectionFacts({ liveSession: { layout }, pose }) {
  const regionFacts = layout.regions.map(({ name, bounds }) => {
    const center = { x: bounds.x + bounds.w / 2, z: bounds.z + bounds.d / 2 };
    return { keywords: name, text: `${name} is ${describeDirection(pose, center)}.` };
  });
  const portalFacts = layout.portals.map((portal) => ({
    keywords: `${portal.label} portal`,
    text: `The portal to ${portal.label} is ${describeDirection(pose, portal)}. Walk through it to go there.`,
  }));
  const stageFact = {
    keywords: 'stage screen',
    text: `The stage is ${describeDirection(pose, layout.stage)}.`,
  };
  return [...regionFacts, ...portalFacts, stageFact];
}

async function getLiveSessionFact(context, user) {
  const { items } = await listLiveSessions(context, { user }, { limit: MAX_LISTED_SESSIONS });
  const descriptions = items.map(({ title, location }) => `${title} in ${location.name}`);
  return {
    keywords: ['live sessions rooms happening', ...items.map(({ title }) => title)].join(' '),
    text:
      items.length === 0
        ? 'No hosted sessions are live right now. The four plazas are always open.'
        : `Live now: ${descriptions.join('; ')}. You can join from Explore.`,
  };
}

function getNoteFacts({ notes }) {
  return notes.split('\n').map((line) => ({ text: line.trim() }));
}

/** Returns the texts that best answer `question`, from what the asker may see. */
export async function findRelevantFacts(context, { participant, character, question, timeZone }) {
  const { user } = participant.socket.data;
  const facts = [
    ...getDirectionFacts(participant),
    ...getNoteFacts(character),
    await getLiveSessionFact(context, user),
    ...(await context.hooks.run('characterFacts', { user, timeZone })).flat(),
    {
      keywords: 'hello hi hey help morning afternoon',
      text: `Hello, I'm ${character.name}. Ask me for directions, which sessions are live or what's on today.`,
    },
  ];
  return searchFacts(context.database, { question, facts, limit: MAX_FACT_COUNT });
}
