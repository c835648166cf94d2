import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createNativeShareService } from './createNativeShareService';

// jest-expo supplies an in-memory expo-file-system.
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const EXPORT = { name: 'porchlight.json', mimeType: 'application/json', contents: '{"a":"é"}' };

function hasTemporaryFile() {
  return new File(Paths.cache, 'shared', EXPORT.name).exists;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shares text through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createNativeShareService().shareText('Join us');
  expect(share).toHaveBeenCalledWith({ message: 'Join us' });
});

it('copies text', async () => {
  await createNativeShareService().copyText('ABCD2345');
  expect(setStringAsync).toHaveBeenCalledWith('ABCD2345');
});

it('shares a file with the given name, type and contents', async () => {
  let sharedFile;
  jest.mocked(shareAsync).mockImplementationOnce(async (uri, options) => {
    const file = new File(uri);
    sharedFile = { name: file.name, mimeType: options?.mimeType, contents: await file.text() };
  });
  await createNativeShareService().shareFile(EXPORT);
  expect(sharedFile).toEqual(EXPORT);
});

it('deletes the file immediately on iOS, and after a delay on Android', async () => {
  await createNativeShareService().shareFile(EXPORT);
  expect(hasTemporaryFile()).toBe(Platform.OS === 'android');
  jest.runAllTimers();
  expect(hasTemporaryFile()).toBe(false);
});

it('deletes the file when sharing fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
  await expect(createNativeShareService().shareFile(EXPORT)).rejects.toThrow('No activity');
  jest.runAllTimers();
  expect(hasTemporaryFile()).toBe(false);
});

it('shares the same file name twice', async () => {
  const service = createNativeShareService();
  await service.shareFile(EXPORT);
  await service.shareFile(EXPORT);
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('deletes a file that the previous process left', () => {
  new Directory(Paths.cache, 'shared').create({ idempotent: true });
  new File(Paths.cache, 'shared', EXPORT.name).create({ overwrite: true });
  createNativeShareService();
  expect(hasTemporaryFile()).toBe(false);
});
