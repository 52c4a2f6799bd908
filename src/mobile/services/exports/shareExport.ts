import type { FileSharer } from '../../platform/adapters';
import { buildActionsCsv, buildEventsCsv } from './csvExports';
import type { ExportSource } from './exportSource';
import { buildGeoJson } from './geoJsonExport';
import { formatLocalTime } from './localTime';
import { buildSituationReport } from './situationReport';

export const EXPORT_FORMATS = ['report', 'eventsCsv', 'actionsCsv', 'geoJson'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const CSV_TYPE = { extension: 'csv', mimeType: 'text/csv' };
const GEOJSON_TYPE = { extension: 'geojson', mimeType: 'application/geo+json' };
const FILE_FORMATS = {
  eventsCsv: { ...CSV_TYPE, subject: 'events', buildContent: buildEventsCsv },
  actionsCsv: { ...CSV_TYPE, subject: 'actions', buildContent: buildActionsCsv },
  geoJson: { ...GEOJSON_TYPE, subject: 'events', buildContent: buildGeoJson },
} as const;

/** Builds the export from the device's own data, and opens the share sheet with it. */
export async function shareExport(
  format: ExportFormat,
  source: ExportSource,
  fileSharer: FileSharer,
): Promise<void> {
  if (format === 'report') return fileSharer.shareText(buildSituationReport(source));
  const { subject, extension, mimeType, buildContent } = FILE_FORMATS[format];
  const time = formatLocalTime(source.nowMs).slice(0, 16).replace(' ', '-').replace(':', '');
  return fileSharer.shareFile({
    fileName: `reliefmark-${source.t(`exports.fileName.${subject}`)}-${time}.${extension}`,
    mimeType,
    content: await buildContent(source),
  });
}
