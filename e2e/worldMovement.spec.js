import { PLAZA_LOCATION_IDS } from '@rotunda/protocol/plazas.js';
import { joinLocation } from '../server/test/support/testSessions.js';
import { getPlanarDistance } from '../src/components/world/simulation/collisions.js';
import { getButton } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { dragFingers, holdFinger } from './support/touchActions.js';
import {
  getCameraOrbit,
  getJoystickCenter,
  getOwnPose,
  getPoseInFront,
  joinPlaza,
  tapWorldPoint,
  teleportTo,
  waitForWorld,
  walkTo,
} from './support/worldActions.js';

let user;
let page;
let observer;
let layout;

test.beforeEach(async ({ openApp, server }) => {
  user = await server.createUser();
  page = await openApp(user);
  await joinPlaza(page);
  observer = await joinLocation(await server.createUser());
  layout = observer.snapshot.layout;
  await observer.moveTo(layout.stage);
});

async function sitOnFirstSeat() {
  const [seat] = layout.seats;
  await teleportTo(page, getPoseInFront(seat, 1));
  await tapWorldPoint(page, { ...seat, y: seat.y + 0.6 });
  await expect(getButton(page, 'Stand up')).toBeVisible();
  return seat;
}

async function walkIntoEducationPortal() {
  const portal = layout.portals.find(
    ({ targetLocationId }) => targetLocationId === PLAZA_LOCATION_IDS.education,
  );
  await teleportTo(page, getPoseInFront(portal, portal.radius + 2));
  await walkTo(page, portal);
  return page.getByRole('dialog', { name: `Go to ${portal.label}?` });
}

test('walks with one finger while another turns the camera @core', async () => {
  const startPose = await getOwnPose(page);
  const { yaw: startYaw } = await getCameraOrbit(page);

  await dragFingers(page, [
    { start: await getJoystickCenter(page), offset: { x: 0, y: -30 } },
    { start: { x: 250, y: 300 }, offset: { x: 60, y: 0 } },
  ]);

  await expect
    .poll(async () => Math.cos((await getCameraOrbit(page)).yaw - startYaw))
    .toBeLessThan(0.98);
  const distanceAfterTurn = getPlanarDistance(await getOwnPose(page), startPose);
  await expect
    .poll(() => getPlanarDistance(observer.getPose(user.id), startPose))
    .toBeGreaterThan(distanceAfterTurn + 1);
});

test('presses a button once while another finger holds the joystick', async () => {
  const startPose = await getOwnPose(page);
  const { x, y } = await getJoystickCenter(page);
  const tapWithSecondFinger = await holdFinger(page, { x, y: y - 30 });
  await expect
    .poll(() => getPlanarDistance(observer.getPose(user.id), startPose))
    .toBeGreaterThan(0.5);

  await tapWithSecondFinger(getButton(page, 'Reactions'));

  await expect(getButton(page, 'Wave')).toBeVisible();
});

test('zooms in with a pinch', async () => {
  const { distance: startDistance } = await getCameraOrbit(page);

  await dragFingers(page, [
    { start: { x: 160, y: 300 }, offset: { x: -90, y: 0 } },
    { start: { x: 230, y: 300 }, offset: { x: 90, y: 0 } },
  ]);

  await expect
    .poll(async () => (await getCameraOrbit(page)).distance)
    .toBeLessThan(startDistance - 1);
});

test('walks to a tapped point on the floor', async () => {
  const destination = getPoseInFront(await getOwnPose(page), 3);

  await tapWorldPoint(page, destination);

  await expect
    .poll(() => getPlanarDistance(observer.getPose(user.id), destination))
    .toBeLessThan(0.5);
});

test('occupies a tapped seat until the user walks away', async () => {
  const seat = await sitOnFirstSeat();
  await expect.poll(() => observer.findParticipant(user.id).seatId).toBe(seat.id);

  await walkTo(page, getPoseInFront(seat, 2));

  await expect.poll(() => getPlanarDistance(observer.getPose(user.id), seat)).toBeGreaterThan(1);
  expect(observer.findParticipant(user.id).seatId).toBeNull();
});

test('a portal moves only the user who confirms it', async () => {
  const question = await walkIntoEducationPortal();

  await getButton(question, 'Go').click();

  await waitForWorld(page, 'Education Plaza');
  await expect.poll(() => observer.getParticipants()).toHaveLength(1);
  expect(observer.snapshot.location.id).toBe(PLAZA_LOCATION_IDS.central);
});
