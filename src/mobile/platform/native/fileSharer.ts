import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { FileSharer } from '../adapters';

export function createFileSharer(): FileSharer {
  const directory = `${Dirs.CacheDir}/exports`;

  async function deleteSharedFiles(): Promise<void> {
    if (await FileSystem.exists(directory)) await FileSystem.unlink(directory);
  }

  return {
    deleteSharedFiles,
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
    // A `data:` URL would need no file, but the library then derives the extension by itself.
    async shareFile({ fileName, mimeType, content }) {
      // The receiving app can read a file after the sheet closes, so it stays until the next export.
      await deleteSharedFiles();
      await FileSystem.mkdir(directory);
      await FileSystem.writeFile(`${directory}/${fileName}`, content, 'utf8');
      await Share.open({
        url: `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`,
        type: mimeType,
        failOnCancel: false,
      });
    },
  };
}
