import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import previousManifest from '../data/manifest.json';
import { createCatalog } from './create-catalog';
import { readSelection } from './selection';
import { readSourceFoods } from './source-tables';

const PACKAGE_DIRECTORY = path.join(__dirname, '..');

const sourceDirectory = process.argv[2];
if (!sourceDirectory) {
  console.error('Usage: npm run build:catalog -- <sourceDirectory>');
  process.exit(1);
}

const selection = readSelection(path.join(PACKAGE_DIRECTORY, 'selection'));
const catalog = createCatalog(selection, readSourceFoods(sourceDirectory));

// One row a line keeps diffs reviewable.
const catalogJson = `${JSON.stringify(catalog).replaceAll('],[', '],\n[')}\n`;
const version = createHash('sha256').update(catalogJson).digest('hex').slice(0, 16);
const updatedAt =
  version === previousManifest.version ? previousManifest.updatedAt : new Date().toISOString();

writeFileSync(path.join(PACKAGE_DIRECTORY, 'data/foods.json'), catalogJson);
writeFileSync(
  path.join(PACKAGE_DIRECTORY, 'data/manifest.json'),
  `${JSON.stringify({ version, updatedAt }, null, 2)}\n`,
);
console.log(`Wrote ${selection.foods.length} foods, version ${version}`);
