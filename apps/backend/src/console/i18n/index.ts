import type { ContentLanguage } from '@miqdar/api-contract';
import { articleStrings } from './articles';
import { commonStrings } from './common';
import { foodImportStrings } from './food-import';
import { foodStrings } from './foods';
import { inboxStrings } from './inbox';
import { meterStrings } from './meter';
import { registrationStrings } from './registrations';
import { videoStrings } from './videos';

export type Strings = typeof commonStrings.en & {
  inbox: typeof inboxStrings.en;
  articles: typeof articleStrings.en;
  videos: typeof videoStrings.en;
  foods: typeof foodStrings.en;
  foodImport: typeof foodImportStrings.en;
  meter: typeof meterStrings.en;
  registrations: typeof registrationStrings.en;
};

function collectStrings(language: ContentLanguage): Strings {
  return {
    ...commonStrings[language],
    inbox: inboxStrings[language],
    articles: articleStrings[language],
    videos: videoStrings[language],
    foods: foodStrings[language],
    foodImport: foodImportStrings[language],
    meter: meterStrings[language],
    registrations: registrationStrings[language],
  };
}

export const STRINGS = { ar: collectStrings('ar'), en: collectStrings('en') };
