import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const EXPORT_DIRECTORY = 'apps/mobile/dist';
const METADATA_PATH = 'metadata.json';

export const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

type ExportMetadata = {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string; ext: string }[] }>;
};

export type Bundle = {
  bytecodeBytes: number;
  assets: { extension: string; bytes: number }[];
  sourceMap: { sources: string[]; mappings: string };
};

export function hasBundles(): boolean {
  return existsSync(join(EXPORT_DIRECTORY, METADATA_PATH));
}

/** Reads the output of `npm run build` for `platform`. */
export function readBundle(platform: Platform): Bundle {
  const metadata: ExportMetadata = JSON.parse(readExportedFile(METADATA_PATH));
  const { bundle, assets } = metadata.fileMetadata[platform];
  // Assets with identical content share one file.
  const extensionsByPath = new Map(assets.map(({ path, ext }) => [path, ext]));
  return {
    bytecodeBytes: getFileBytes(bundle),
    assets: Array.from(extensionsByPath, ([path, extension]) => ({
      extension,
      bytes: getFileBytes(path),
    })),
    sourceMap: JSON.parse(readExportedFile(`${bundle}.map`)),
  };
}

function readExportedFile(path: string): string {
  return readFileSync(join(EXPORT_DIRECTORY, path), 'utf8');
}

function getFileBytes(path: string): number {
  return statSync(join(EXPORT_DIRECTORY, path)).size;
}
