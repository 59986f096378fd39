import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

// IBM Plex ships unmodified: its licence reserves the font name, and Inter's does not.
const SOURCE_PACKAGE = '@expo-google-fonts/inter';
const WEIGHT_NAMES = ['400Regular', '600SemiBold', '700Bold'];
const OUTPUT_DIRECTORY = 'apps/mobile/assets/fonts';
const LICENSE_NAME_IDS = [13, 14];

// The features that text layout applies by default, plus `tnum` for the tabular-nums font variant.
const SUBSET_OPTIONS = {
  keepFeatures: ['calt', 'ccmp', 'locl', 'kern', 'mark', 'mkmk', 'frac', 'numr', 'dnom', 'tnum'],
  preserveNameIds: LICENSE_NAME_IDS,
};

/** A phone draws any other character in its system font. */
const CODE_POINT_RANGES: Record<string, [first: number, last: number]> = {
  basicLatin: [0x20, 0x7e],
  latin1AndExtendedA: [0xa0, 0x17f],
  punctuation: [0x2000, 0x206f],
  euroSign: [0x20ac, 0x20ac],
  tradeMarkSign: [0x2122, 0x2122],
  fractions: [0x2150, 0x215e],
  arrows: [0x2190, 0x2193],
  mathematicalOperators: [0x2200, 0x22ff],
};

function listCharacters([first, last]: [number, number]): string[] {
  return Array.from({ length: last - first + 1 }, (_, offset) =>
    String.fromCodePoint(first + offset),
  );
}

async function generateLatinFonts(): Promise<void> {
  const characters = Object.values(CODE_POINT_RANGES).flatMap(listCharacters).join('');
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const weightName of WEIGHT_NAMES) {
    const fileName = `Inter_${weightName}.ttf`;
    const font = await readFile(require.resolve(`${SOURCE_PACKAGE}/${weightName}/${fileName}`));
    const subset = await subsetFont(font, characters, SUBSET_OPTIONS);
    await writeFile(`${OUTPUT_DIRECTORY}/inter-latin-${parseInt(weightName, 10)}.ttf`, subset);
  }
  await copyFile(require.resolve(`${SOURCE_PACKAGE}/LICENSE_FONT`), `${OUTPUT_DIRECTORY}/OFL.txt`);
}

void generateLatinFonts();
