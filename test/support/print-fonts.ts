import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { PrintFontUrls } from '../../apps/mobile/src/services/files';

/** Returns the data URLs that the file service gives on a phone. */
export function readPrintFontUrls(): PrintFontUrls {
  return { regular: readFontUrl('400Regular'), bold: readFontUrl('700Bold') };
}

function readFontUrl(weightName: string): string {
  const path = createRequire(__filename).resolve(
    `@expo-google-fonts/ibm-plex-sans-arabic/${weightName}/IBMPlexSansArabic_${weightName}.ttf`,
  );
  return `data:font/ttf;base64,${readFileSync(path, 'base64')}`;
}
