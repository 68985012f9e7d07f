import type { UserContext } from '../userContext';
import { formatCsv, formatGeoJson, type FeatureTable } from './featureTable';

const FORMATS = {
  geojson: { mimeType: 'application/geo+json', formatTable: formatGeoJson },
  csv: { mimeType: 'text/csv', formatTable: formatCsv },
};
export type ExportFormat = keyof typeof FORMATS;

/** At 4 bytes per character, the name stays within the 255 bytes that file systems allow. */
const MAX_TITLE_CHARACTER_COUNT = 50;

export interface ExportedFile {
  title: string;
  /** The local date of this time ends the file name. */
  datedAt: number;
  format: ExportFormat;
}

function formatLocalDate(epochMs: number): string {
  const offsetMs = new Date(epochMs).getTimezoneOffset() * 60_000;
  return new Date(epochMs - offsetMs).toISOString().slice(0, 10);
}

/** Keeps only the letters, accents and digits of `title`, which a user typed. */
function buildFileName({ title, datedAt, format }: ExportedFile): string {
  const words =
    title.slice(0, MAX_TITLE_CHARACTER_COUNT).match(/[\p{L}\p{M}\p{N}]+/gu) ??
    [];
  return `${[...words, formatLocalDate(datedAt)].join('-')}.${format}`;
}

/** Writes `table` to a file and opens the share sheet. The file stays until the next export, since the receiving app can read it later. */
export async function shareTable<Row>(
  { platform, userDirectory }: Pick<UserContext, 'platform' | 'userDirectory'>,
  table: FeatureTable<Row>,
  file: ExportedFile,
): Promise<void> {
  const { mimeType, formatTable } = FORMATS[file.format];
  const directory = `${userDirectory}/exports`;
  const fileName = buildFileName(file);
  const path = `${directory}/${fileName}`;
  await platform.files.remove(directory);
  await platform.files.writeTextFile(path, formatTable(table));
  await platform.sharing.shareFile({
    uri: platform.files.getUri(path),
    fileName,
    mimeType,
  });
}
