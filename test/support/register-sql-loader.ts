import { readFileSync } from 'node:fs';

// Babel inlines migration files in the app and in Jest. A script run by tsx imports this first.
require.extensions['.sql'] = (sqlModule, filePath) => {
  sqlModule.exports = readFileSync(filePath, 'utf8');
};
