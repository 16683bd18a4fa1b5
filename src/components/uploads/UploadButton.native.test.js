import { GIGABYTE, MAX_UPLOAD_BYTES, MEGABYTE } from '@rotunda/protocol/content.js';
import { screen } from '@testing-library/react-native';
import { mockApi } from '../../testing/mockApi.js';
import { pressButton } from '../../testing/pressButton.js';
import { renderWithProviders } from '../../testing/renderWithProviders.js';
import { UploadButton } from './UploadButton.js';

async function openUploadSheet({ sizeBytes = MEGABYTE, usedBytes = 0 } = {}) {
  mockApi({ 'GET /me/storage': { usedBytes, quotaBytes: 2 * GIGABYTE } });
  const uploadFiles = {
    requestPhotoPermission: jest.fn(async () => false),
    pickDocument: async () => ({ name: 'Wind_turbine.GLB', mimeType: '', sizeBytes }),
  };
  await renderWithProviders(<UploadButton />, { services: { uploadFiles } });
  await pressButton('Upload');
  return uploadFiles;
}

test('suggests a title from the file name', async () => {
  await openUploadSheet();

  await pressButton(/Files/);

  expect(await screen.findByDisplayValue('Wind turbine')).toBeOnTheScreen();
});

test('does not request the photo permission for a document', async () => {
  const uploadFiles = await openUploadSheet();

  await pressButton(/Files/);

  expect(uploadFiles.requestPhotoPermission).not.toHaveBeenCalled();
});

test('offers the settings when the photo permission is denied', async () => {
  await openUploadSheet();

  await pressButton(/Photo library/);

  expect(await screen.findByText('Open settings')).toBeOnTheScreen();
});

test('refuses a file over 200 MB before uploading it', async () => {
  await openUploadSheet({ sizeBytes: MAX_UPLOAD_BYTES + 1 });

  await pressButton(/Files/);

  expect(await screen.findByText(/over the 200 MB limit/)).toBeOnTheScreen();
});

test('refuses a file that exceeds the free storage', async () => {
  await openUploadSheet({ sizeBytes: 5 * MEGABYTE, usedBytes: 2 * GIGABYTE - MEGABYTE });

  await pressButton(/Files/);

  expect(await screen.findByText(/you have 1 MB of storage left/)).toBeOnTheScreen();
});
