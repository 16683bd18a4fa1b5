import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { createPng, createSolidImage, truncateFile } from '../support/sampleFiles.js';
import { setUpTestServer } from '../support/setUpTestServer.js';
import { askCharacter } from '../support/testCharacters.js';
import { createReadyContent, requestFile } from '../support/testContent.js';
import {
  addItems,
  buildItem,
  createLocationDraft,
  createPublishedLocation,
  requestCoverUpload,
  requestPublish,
} from '../support/testLocations.js';
import { createStaffedOrganisation } from '../support/testOrganisations.js';
import { createSession, joinLocation, joinSession } from '../support/testSessions.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();
const { admin, member: owner, orgId } = await createStaffedOrganisation(server);
const cover = await createSolidImage({ width: 390, height: 520 }).jpeg().toBuffer();

async function visitNewLocation(items) {
  const location = await createPublishedLocation(owner, { items });
  return joinLocation(await server.createUser(), location.id);
}

async function joinAsInvitedOutsider(location) {
  const session = await createSession(owner, { locationId: location.id, visibility: 'private' });
  const { body: invite } = await owner.post(`/sessions/${session.id}/invites`).send({});
  return joinSession(await server.createUser(), session, { inviteToken: invite.token });
}

describe('placed items', () => {
  test('seats a participant on a placed chair', async () => {
    const chair = buildItem('prop');
    const visitor = await visitNewLocation([chair]);
    const seat = visitor.snapshot.layout.seats.find(({ id }) => id.startsWith(chair.id));

    await visitor.request('seat:set', { seatId: seat.id });

    await waitUntil(() => visitor.findParticipant(visitor.user.id).seatId === seat.id);
  });

  test('applies the outfit of a placed region', async () => {
    const region = buildItem('outfitRegion');
    const visitor = await visitNewLocation([region]);

    await visitor.moveTo(region);

    await waitUntil(() => visitor.findParticipant(visitor.user.id).outfitOverrideId === 'labCoat');
  });

  test("answers from a placed character's notes", async () => {
    const character = buildItem('character');
    const visitor = await visitNewLocation([character]);

    const reply = await askCharacter(visitor, 'When is lunch?', { characterId: character.id });

    assert.equal(reply, 'Lunch is served at noon.');
  });

  test('omits the persona and notes from the snapshot', async () => {
    const visitor = await visitNewLocation([buildItem('character')]);

    assert.doesNotMatch(JSON.stringify(visitor.snapshot), /receptionist|Lunch/);
  });
});

describe('versions', () => {
  async function publishChair(location) {
    await addItems(owner, location, [buildItem('prop')]);
    await requestPublish(owner, location).expect(200);
  }

  test('keeps the version of a live session', async () => {
    const { location } = (await visitNewLocation([])).snapshot;
    await publishChair(location);

    const lateJoiner = await joinLocation(await server.createUser(), location.id);

    assert.deepEqual(lateJoiner.snapshot.layout.objects, []);
  });

  test('gives an empty session the new version', async () => {
    const visitor = await visitNewLocation([]);
    const { location } = visitor.snapshot;
    await visitor.leave();
    await publishChair(location);

    const nextVisitor = await joinLocation(await server.createUser(), location.id);

    assert.equal(nextVisitor.snapshot.layout.objects.length, 1);
  });
});

describe('content', () => {
  async function publishWithContent(scope) {
    const item = await createReadyContent(server, owner, { scope });
    const items = [buildItem('content', { contentId: item.id })];
    return {
      itemPath: `/content/${item.id}`,
      location: await createPublishedLocation(owner, { scope, items }),
    };
  }

  test('grants a private item only while the guest is in the location', async () => {
    const { itemPath, location } = await publishWithContent('private');
    const guest = await joinAsInvitedOutsider(location);

    await guest.user.get(itemPath).expect(200);
    await guest.leave();
    await guest.user.get(itemPath).expect(404);
  });

  test('refuses an org item to an invited outsider', async () => {
    const { itemPath, location } = await publishWithContent('org');
    const guest = await joinAsInvitedOutsider(location);

    await guest.user.get(itemPath).expect(404);
  });

  test('refuses an item that became private after publishing', async () => {
    const { itemPath, location } = await publishWithContent('public');
    const visitor = await joinLocation(await server.createUser(), location.id);

    await owner.patch(itemPath).query({ confirmed: true }).send({ scope: 'private' }).expect(200);

    await visitor.user.get(itemPath).expect(404);
  });

  test('names the location when its content is deleted', async () => {
    const { itemPath } = await publishWithContent('public');

    assert.deepEqual((await owner.delete(itemPath)).body.details, { usedIn: ['Kestrel HQ'] });
  });

  test("omits the name of another user's unpublished location", async () => {
    const author = await server.createUser({ tier: 'plus' });
    const item = await createReadyContent(server, author, { scope: 'public' });
    await createLocationDraft(owner, { items: [buildItem('content', { contentId: item.id })] });

    const { body } = await author.delete(`/content/${item.id}`);

    assert.deepEqual(body.details.usedIn, ["someone else's world"]);
  });
});

describe('covers and logos', () => {
  const requestLogo = (user, { logoUrl }) => user.get(new URL(logoUrl).pathname);

  async function publishOrgLocationWithLogo() {
    const logo = await createReadyContent(server, owner, { scope: 'org' });
    return createPublishedLocation(owner, { scope: 'org', cover, logoContentId: logo.id });
  }

  test('serves the cropped cover of a public location without a token', async () => {
    const { coverUrl } = await createPublishedLocation(owner, { cover });

    const { width, height } = await sharp((await requestFile(coverUrl)).body).metadata();

    assert.deepEqual({ width, height }, { width: 960, height: 600 });
  });

  test('keeps the published cover when the draft gets another', async () => {
    const location = await createPublishedLocation(owner, { cover });

    await requestCoverUpload(owner, location, cover).expect(204);

    await requestFile(location.coverUrl).expect(200);
  });

  test('refuses a signed cover URL after the viewer leaves the organisation', async () => {
    const colleague = await server.createUser({ orgId });
    const location = await createPublishedLocation(owner, { scope: 'org', cover });
    const { coverUrl } = (await colleague.get(`/locations/${location.id}`)).body;
    await requestFile(coverUrl).expect(200);

    await colleague.delete('/me/organisation');

    await requestFile(coverUrl).expect(404);
  });

  test('sends no signed URL in a snapshot', async () => {
    const visitor = await joinLocation(admin, (await publishOrgLocationWithLogo()).id);

    assert.doesNotMatch(JSON.stringify(visitor.snapshot), /signature=/);
  });

  test('refuses the logo of an org location to an outsider', async () => {
    await requestLogo(await server.createUser(), await publishOrgLocationWithLogo()).expect(404);
  });

  test('refuses the logo of an org location without a token', async () => {
    await requestFile((await publishOrgLocationWithLogo()).logoUrl).expect(404);
  });

  test('serves the logo to an invited outsider', async () => {
    const guest = await joinAsInvitedOutsider(await publishOrgLocationWithLogo());

    await requestLogo(guest.user, guest.snapshot.location).expect(200);
  });

  const LOGO_ITEM_CHANGES = [
    { description: 'deleted', method: 'delete', expectedStatus: 404 },
    {
      description: 'made private',
      method: 'patch',
      body: { scope: 'private' },
      expectedStatus: 404,
    },
    { description: 'renamed', method: 'patch', body: { title: 'Logo' }, expectedStatus: 200 },
  ];
  for (const { description, method, body, expectedStatus } of LOGO_ITEM_CHANGES) {
    test(`returns ${expectedStatus} for a public logo after its item is ${description}`, async () => {
      const logo = await createReadyContent(server, owner, { scope: 'public' });
      const { logoUrl } = await createPublishedLocation(owner, { logoContentId: logo.id });

      await owner[method](`/content/${logo.id}`).query({ confirmed: true }).send(body);

      await requestFile(logoUrl).expect(expectedStatus);
    });
  }

  test('returns 400 for a cover that is not a JPEG', async () => {
    await requestCoverUpload(owner, await createLocationDraft(owner), await createPng()).expect(
      400,
    );
  });

  test('returns 400 for a truncated cover', async () => {
    await requestCoverUpload(owner, await createLocationDraft(owner), truncateFile(cover)).expect(
      400,
    );
  });
});
