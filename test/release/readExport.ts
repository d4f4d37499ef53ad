import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');

const readExportFile = (relativePath: string) =>
  readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8');
const getByteCount = (relativePath: string) =>
  statSync(path.join(EXPORT_DIRECTORY, relativePath)).size;

export function readExport(platform: string) {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist: run "npm run export:mobile" first`);
  }
  const { bundle, assets } = JSON.parse(readExportFile('metadata.json')).fileMetadata[platform];
  const assetPaths = [...new Set<string>(assets.map((asset) => asset.path))];
  return {
    bundleByteCount: getByteCount(bundle),
    assetByteCount: assetPaths.reduce((sum, assetPath) => sum + getByteCount(assetPath), 0),
    /** Paths from the repository root, such as "/src/i18n/index.ts". */
    sourcePaths: JSON.parse(readExportFile(`${bundle}.map`)).sources as string[],
  };
}
