import { createPositionTable, encodePositions, writePose } from '@rotunda/protocol/positions.js';
import { SERVER_EVENTS } from '@rotunda/protocol/socketEvents.js';
import { createWalkableArea } from '@rotunda/protocol/walkableArea.js';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useCurrentUser } from '../../../data/currentUser.js';
import { createWorld } from '../../world/simulation/world.js';
import { selectOwnParticipant } from '../../world/state/selectors.js';
import { resetEditorCamera } from './editorCamera.js';

/** The editing camera passes through obstacles lower than this, so furniture never moves it. */
const MIN_WALL_HEIGHT = 4.5;

function createLocation({ locationId, template, document, resources }) {
  return {
    id: locationId,
    name: document.name,
    brandColor: document.brandColor,
    logoUrl: resources.contentById.get(document.logoContentId)?.fileUrl ?? null,
    sceneUrl: template.sceneUrl,
    sceneSizeBytes: template.sceneSizeBytes,
    coverUrl: template.coverUrl,
  };
}

/** The part of a snapshot that puts the user's avatar at the spawn point, or keeps it where it is. */
function createAvatarSnapshot(world, layout, { id: userId, displayName, avatar }) {
  const participant = selectOwnParticipant(world.store.getState());
  const positionTable = createPositionTable();
  writePose(positionTable, 0, participant ? world.movement.pose : layout.spawnPoints[0]);
  return {
    participantIndex: 0,
    participants: [
      participant ?? {
        participantIndex: 0,
        userId,
        displayName,
        avatar,
        seatId: null,
        outfitOverrideId: null,
      },
    ],
    positions: encodePositions(createPositionTable(), positionTable),
  };
}

function createCameraEnvironment(layout) {
  const isIndoors = layout.ceilingHeight !== null;
  const obstacles = layout.obstacles.filter(({ height }) => isIndoors && height >= MIN_WALL_HEIGHT);
  return { layout, walkableArea: createWalkableArea({ ...layout, obstacles }), hasAvatar: false };
}

function createEditingWorld(snapshot) {
  const world = createWorld();
  world.applyEvent(SERVER_EVENTS.sessionSnapshot, snapshot);
  resetEditorCamera(world);
  return world;
}

/** Returns a world that shows the editor's draft, with the user's avatar in it while `isWalking`. */
export function useDraftWorld({ locationId, template, document, resources, layout }, isWalking) {
  const user = useCurrentUser();
  const snapshot = useMemo(
    () => ({ layout, location: createLocation({ locationId, template, document, resources }) }),
    [layout, locationId, template, document, resources],
  );
  const cameraEnvironment = useMemo(() => createCameraEnvironment(template.layout), [template]);
  const [world] = useState(() => createEditingWorld(snapshot));
  const editingView = useRef(null);

  useLayoutEffect(() => {
    const { movement, cameraRig } = world;
    if (isWalking) {
      editingView.current ??= { pose: { ...movement.pose }, orbit: { ...cameraRig.orbit } };
      const avatarSnapshot = createAvatarSnapshot(world, snapshot.layout, user);
      world.applyEvent(SERVER_EVENTS.sessionSnapshot, { ...snapshot, ...avatarSnapshot });
      return;
    }

    world.applyEvent(SERVER_EVENTS.sessionSnapshot, snapshot);
    cameraRig.setEnvironment(cameraEnvironment);
    if (editingView.current) {
      movement.setPose(editingView.current.pose);
      cameraRig.setOrbit(editingView.current.orbit);
      editingView.current = null;
    }
  }, [world, snapshot, cameraEnvironment, isWalking, user]);

  return world;
}
