import { expect } from '@playwright/test';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import {
  findNearestStandingPoint,
  getPlanarDistance,
} from '../../src/components/world/simulation/collisions.js';
import { findPath } from '../../src/components/world/simulation/pathfinding.js';
import { getButton } from './appActions.js';

const JOYSTICK_TRAVEL = 40;
const WAYPOINT_TOLERANCE = 0.3;
/** The avatar slows down within this distance of a waypoint, so that a late input cannot miss it. */
const BRAKING_DISTANCE = 1.5;

export function getSceneView(page) {
  return page.getByRole('img', { name: /^3D view of/, includeHidden: true });
}

/** Waits until World view has loaded the scene of `locationName`. */
export async function waitForWorld(page, locationName = 'Central Plaza') {
  await expect(getSceneView(page)).toHaveAttribute('aria-label', `3D view of ${locationName}`);
  await expect(getSceneView(page)).toHaveAttribute('aria-busy', 'false');
}

/** Joins a plaza from Explore. */
export async function joinPlaza(page, plazaName = 'Central Plaza') {
  await getButton(page, `Join ${plazaName}`).click();
  await waitForWorld(page, plazaName);
}

async function openSheet(page, name) {
  await getButton(page, name).click();
  return page.getByRole('dialog', { name, exact: true });
}

/** Each of these opens its sheet and returns its locator. */
export const openMenu = (page) => openSheet(page, 'Menu');
export const openPeople = (page) => openSheet(page, 'People');
export const openChat = (page) => openSheet(page, 'Chat');

/** Closes the top sheet by pressing its backdrop. */
export async function closeSheet(page) {
  await getButton(page, 'Close').click({ position: { x: 4, y: 4 } });
}

/** Locates the name tag of `name`. A tag that is out of view has an opacity of 0. */
export function getNameTag(page, name) {
  return page.getByTestId('name-tag').filter({ hasText: name });
}

export function getWorldState(page) {
  return page.evaluate(() => window.liveWorld.store.getState());
}

export function getOwnPose(page) {
  return page.evaluate(() => window.liveWorld.movement.pose);
}

/** Returns the pose at which `page` shows the participant `userId`. */
export function getDisplayedPose(page, userId) {
  return page.evaluate((expectedUserId) => {
    const { store, poses } = window.liveWorld;
    const participant = store
      .getState()
      .participants.find((entry) => entry.userId === expectedUserId);
    return poses.getPose(participant.participantIndex);
  }, userId);
}

export function getCameraOrbit(page) {
  return page.evaluate(() => window.liveWorld.cameraRig.orbit);
}

export async function getJoystickCenter(page) {
  const { x, y, width, height } = await page.getByLabel('Joystick').boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Runs in the page, after its next frame. */
async function readSteeringState() {
  await new Promise(requestAnimationFrame);
  const { movement, cameraRig } = window.liveWorld;
  const isSheetOpen = document.querySelector('[role=dialog]') !== null;
  return { pose: movement.pose, cameraYaw: cameraRig.orbit.yaw, isSheetOpen };
}

async function steerToWaypoint(page, joystickCenter, waypoint) {
  for (;;) {
    const { pose, cameraYaw, isSheetOpen } = await page.evaluate(readSteeringState);
    const distance = getPlanarDistance(pose, waypoint);
    if (distance < WAYPOINT_TOLERANCE || isSheetOpen) return;

    const angle = cameraYaw - Math.atan2(waypoint.x - pose.x, waypoint.z - pose.z);
    const travel = JOYSTICK_TRAVEL * Math.min(distance / BRAKING_DISTANCE, 1);
    await page.mouse.move(
      joystickCenter.x + Math.sin(angle) * travel,
      joystickCenter.y - Math.cos(angle) * travel,
    );
  }
}

/** Walks to `{ x, z }` with the joystick, around obstacles. It stops early when a sheet opens. */
export async function walkTo(page, destination) {
  const walkableArea = createWalkableArea((await getWorldState(page)).layout);
  const start = findNearestStandingPoint(walkableArea, await getOwnPose(page));
  const { waypoints } = findPath(walkableArea, start, destination);
  const joystickCenter = await getJoystickCenter(page);

  await page.mouse.move(joystickCenter.x, joystickCenter.y);
  await page.mouse.down();
  for (const waypoint of waypoints) await steerToWaypoint(page, joystickCenter, waypoint);
  await page.mouse.up();
}

/** Turns the camera towards a world point, and returns where the viewport then shows it. */
export function lookAt(page, point) {
  return page.evaluate(({ x, y = 0, z }) => {
    const { movement, cameraRig } = window.liveWorld;
    cameraRig.setOrbit({ yaw: Math.atan2(x - movement.pose.x, z - movement.pose.z) });
    cameraRig.update(movement.pose, Infinity);
    return cameraRig.projectPoint(x, y, z);
  }, point);
}

/** Looks at a world point and taps it. For an avatar, pass a `y` of about 1 above its feet. */
export async function tapWorldPoint(page, point) {
  const { x, y } = await lookAt(page, point);
  await page.touchscreen.tap(x, y);
}

/** Moves the avatar to the walkable point nearest to `pose` at once, to skip a long walk. */
export async function teleportTo(page, { x, z, yaw = 0 }) {
  const walkableArea = createWalkableArea((await getWorldState(page)).layout);
  const y = walkableArea.findFloorHeight(x, z) ?? 0;
  const pose = { ...findNearestStandingPoint(walkableArea, { x, y, z, yaw }), yaw };
  await page.evaluate((teleportPose) => {
    window.liveWorld.movement.setPose(teleportPose);
    window.liveWorld.cameraRig.resetBehind(teleportPose);
  }, pose);
}

/** Returns the pose `distance` metres in front of `pose`, facing it. */
export function getPoseInFront({ x, y, z, yaw }, distance) {
  return {
    x: x + Math.sin(yaw) * distance,
    y,
    z: z + Math.cos(yaw) * distance,
    yaw: yaw + Math.PI,
  };
}
