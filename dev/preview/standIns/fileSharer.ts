import type { FileSharer, SharedFile } from '../../../src/mobile/platform/adapters';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
export function createDownloadSharer(): FileSharer {
  return {
    shareFile: downloadFile,
    // A download leaves no copy in the app's storage.
    deleteSharedFiles: async () => {},
    shareText: content =>
      downloadFile({ fileName: 'reliefmark.txt', mimeType: 'text/plain', content }),
  };
}
