import { loadConfig } from './config';
import { withDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { runMain } from './process';
import { seedArticles } from './seed/seed-articles';

runMain(async () => {
  await withDatabase(loadConfig(process.env).databaseUrl, async (database) => {
    await migrateDatabase(database);
    const draftIds = await seedArticles(database);
    console.log(`The schema is up to date. Seed articles added as drafts: ${draftIds.length}.`);
  });
});
