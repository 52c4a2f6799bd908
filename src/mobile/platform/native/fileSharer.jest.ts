import { NativeModules } from 'react-native';
import { createFileSharer } from './fileSharer';

const { FileAccess, RNShare } = NativeModules;
const FILE = { fileName: 'situación #1.geojson', mimeType: 'application/geo+json', content: '{}' };

test('shares a file under its exact name and removes the previous export', async () => {
  FileAccess.exists.mockResolvedValueOnce(true);
  await createFileSharer().shareFile(FILE);

  expect(FileAccess.unlink).toHaveBeenCalledWith('/app/cache/exports');
  expect(FileAccess.writeFile).toHaveBeenCalledWith(
    '/app/cache/exports/situación #1.geojson',
    '{}',
    'utf8',
  );
  const [{ url, urls = [url], type }] = RNShare.open.mock.lastCall;
  expect(urls).toEqual(['file:///app/cache/exports/situaci%C3%B3n%20%231.geojson']);
  expect(type).toBe('application/geo+json');
});

test('resolves when the user closes the sheet', async () => {
  RNShare.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(createFileSharer().shareText('Flood')).resolves.toBeUndefined();
  expect(RNShare.open.mock.lastCall[0].message).toBe('Flood');
});

test('rejects without opening the sheet when the file cannot be written', async () => {
  FileAccess.writeFile.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(createFileSharer().shareFile(FILE)).rejects.toThrow('No space left');
  expect(RNShare.open).not.toHaveBeenCalled();
});

test('deletes the latest export on request', async () => {
  FileAccess.exists.mockResolvedValueOnce(true);
  await createFileSharer().deleteSharedFiles();

  expect(FileAccess.unlink).toHaveBeenCalledWith('/app/cache/exports');
});
