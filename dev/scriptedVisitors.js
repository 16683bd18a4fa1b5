import { POSITION_TICK_MS } from '@rotunda/protocol/limits.js';
import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { createSession, joinLocation, joinSession } from '../server/test/support/testSessions.js';
import { VISITORS, signInAs } from './demoData/accounts.js';

const HOSTED_VISITOR_COUNT = 2;
const STEP_LENGTH = 0.16;
const MAX_DISTANCE_FROM_CENTER = 5;

/** Probabilities for each tick. */
const START_PROBABILITY = 0.02;
const STOP_PROBABILITY = 0.04;

const GREETINGS = [
  'Hello everyone!',
  'Is the keynote here or in Enterprise Plaza?',
  'Enterprise. Take the blue portal by the pool.',
];

/** Alternates between standing and walking near the location's guide. */
function startRandomWalk(visitor) {
  const { layout } = visitor.snapshot;
  const walkableArea = createWalkableArea(layout);
  const center = layout.characters[0] ?? layout.stage;
  const getYawToCenter = ({ x, z }) => Math.atan2(center.x - x, center.z - z);
  let pose = visitor.getPose();
  let isWalking = true;

  function startWalking() {
    const isFar = Math.hypot(center.x - pose.x, center.z - pose.z) > MAX_DISTANCE_FROM_CENTER;
    pose = { ...pose, yaw: isFar ? getYawToCenter(pose) : Math.random() * 2 * Math.PI };
    isWalking = true;
  }

  function takeStep() {
    const x = pose.x + STEP_LENGTH * Math.sin(pose.yaw);
    const z = pose.z + STEP_LENGTH * Math.cos(pose.yaw);
    const y = walkableArea.findStepHeight(pose.y, x, z);
    isWalking = y !== null && Math.random() > STOP_PROBABILITY;
    if (!isWalking) return;
    pose = { x, y, z, yaw: pose.yaw };
    visitor.socket.emit('position', pose);
  }

  const timer = setInterval(() => {
    if (isWalking) takeStep();
    else if (Math.random() < START_PROBABILITY) startWalking();
  }, POSITION_TICK_MS);
  visitor.socket.on('disconnect', () => clearInterval(timer));
}

async function findOrCreateSession(host) {
  const { body } = await host.get('/me/sessions');
  const settings = {
    title: 'Q1 design review',
    locationId: PLAZA_LOCATION_IDS.enterprise,
    maxParticipants: 20,
    persistent: true,
  };
  return body.items[0] ?? createSession(host, settings);
}

/** Puts `HOSTED_VISITOR_COUNT` visitors in a hosted session and the others in Central Plaza. */
export async function startScriptedVisitors(server) {
  const users = await Promise.all(VISITORS.map(({ email }) => signInAs(server, email)));
  const session = await findOrCreateSession(users[0]);

  for (const [index, user] of users.entries()) {
    // Connects to `server.url` on loopback instead of the announced LAN address.
    const localUser = { ...user, connect: () => user.connect() };
    const isHosted = index < HOSTED_VISITOR_COUNT;
    const visitor = await (isHosted ? joinSession(localUser, session) : joinLocation(localUser));
    // Stops the client from recording every event.
    visitor.socket.offAny();
    startRandomWalk(visitor);
    const text = GREETINGS[index - HOSTED_VISITOR_COUNT];
    if (text && visitor.snapshot.messages.length < GREETINGS.length) {
      await visitor.request('chat:send', { text });
    }
  }
}
