import { DEFAULT_AVATAR } from '@rotunda/protocol/avatarOptions.js';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadAvatarAssets } from '../components/avatars/loadAvatarAssets.js';
import { queryClient } from '../data/queryClient.js';
import { buildUser } from '../testing/buildUser.js';
import { mockApi, NETWORK_FAILURE } from '../testing/mockApi.js';
import { renderWithProviders } from '../testing/renderWithProviders.js';
import { AvatarSetupScreen } from './AvatarSetupScreen.js';

jest.mock('../components/avatars/loadAvatarAssets.js', () => ({ loadAvatarAssets: jest.fn() }));

const NEW_USER = buildUser({ displayName: null, avatar: null });
const PREVIEW_LABEL = '3D preview of your avatar';

beforeEach(() => {
  loadAvatarAssets.mockResolvedValue({});
});

async function renderScreen(user) {
  const result = await renderWithProviders(<AvatarSetupScreen />, { user });
  await screen.findByLabelText(PREVIEW_LABEL);
  return result;
}

const enterName = (name) => fireEvent.changeText(screen.getByLabelText('Display name'), name);
const selectOption = (name) => fireEvent.press(screen.getByRole('radio', { name }));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('first run', () => {
  test('sends the normalised name and every selected option', async () => {
    const requests = mockApi({ 'PUT /me/avatar': buildUser() });
    await renderScreen(NEW_USER);

    await enterName('  Ana   K ');
    await selectOption('Body: Long waves');
    await selectOption('Skin tone: Tan');
    await selectOption('Hair colour: Copper');
    await selectOption('Outfit: Blazer');
    await selectOption('Outfit colour: Blue');
    await pressButton('Save and explore');

    expect(requests.map((request) => request.body)).toEqual([
      {
        displayName: 'Ana K',
        bodyPreset: 'longWaves',
        skinTone: 'tone5',
        hairColor: 'hair5',
        outfitId: 'blazer',
        outfitColor: 'color2',
      },
    ]);
  });

  test('caches the saved user', async () => {
    mockApi({ 'PUT /me/avatar': buildUser() });
    await renderScreen(NEW_USER);

    await enterName('Ana K');
    await pressButton('Save and explore');

    expect(queryClient.getQueryData(['me'])).toEqual(buildUser());
  });

  test.each([
    [' A ', 'Your name needs at least 2 characters.'],
    ['A'.repeat(33), 'Your name can be at most 32 characters.'],
  ])('rejects the name "%s" without a request', async (name, expectedMessage) => {
    const requests = mockApi({});
    await renderScreen(NEW_USER);

    await enterName(name);
    await pressButton('Save and explore');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(requests).toEqual([]);
  });

  test('shows a failed save and keeps the input', async () => {
    mockApi({ 'PUT /me/avatar': NETWORK_FAILURE });
    await renderScreen(NEW_USER);

    await enterName('Ana K');
    await pressButton('Save and explore');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana K');
  });

  test('offers scarf colours instead of hair colours for the hijab preset', async () => {
    await renderScreen(NEW_USER);

    await selectOption('Body: Hijab');

    expect(screen.getAllByRole('radio', { name: /^Scarf colour/ })).toHaveLength(8);
    expect(screen.queryAllByRole('radio', { name: /^Hair colour/ })).toEqual([]);
  });
});

describe('editing', () => {
  test('starts with the saved name and options', async () => {
    await renderScreen(buildUser({ avatar: { ...DEFAULT_AVATAR, outfitId: 'hoodie' } }));

    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ana K');
    expect(screen.getByRole('radio', { name: 'Outfit: Hoodie' })).toBeChecked();
  });

  test('returns to the previous screen after saving', async () => {
    mockApi({ 'PUT /me/avatar': buildUser() });
    const { navigation } = await renderScreen(buildUser());

    await selectOption('Outfit: Dress');
    await pressButton('Save changes');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Tabs'));
  });

  test('asks before leaving with unsaved changes', async () => {
    const { navigation } = await renderScreen(buildUser());

    await selectOption('Outfit: Dress');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Discard/ })).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('Subject');
  });
});

describe('preview', () => {
  test('shows an activity indicator while the meshes load', async () => {
    loadAvatarAssets.mockReturnValueOnce(new Promise(() => {}));

    await renderWithProviders(<AvatarSetupScreen />);

    expect(screen.getByLabelText('Loading the 3D preview')).toBeOnTheScreen();
  });

  test('loads the meshes on retry after a failure', async () => {
    loadAvatarAssets.mockRejectedValueOnce(new Error('read failed'));
    await renderWithProviders(<AvatarSetupScreen />);
    await screen.findByText("The 3D preview didn't load.");

    await pressButton('Try again');

    expect(await screen.findByLabelText(PREVIEW_LABEL)).toBeOnTheScreen();
  });
});
