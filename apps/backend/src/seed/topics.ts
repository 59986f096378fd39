import type { ArticleCategory } from '@miqdar/api-contract';
import type { SourceId } from './sources';

/** A topic has the files articles/<slug>.ar.md and articles/<slug>.en.md. */
export type Topic = { slug: string; category: ArticleCategory; sourceIds: SourceId[] };

export const TOPICS: Topic[] = [
  {
    slug: 'treating-a-low',
    category: 'lows',
    sourceIds: ['ispadHypoglycaemia', 'ucDavisLows', 'massGeneralLows', 'nationwideBolus'],
  },
  {
    slug: 'meals',
    category: 'food',
    sourceIds: ['ispadNutrition', 'ispadInsulin', 'ispadHypoglycaemia'],
  },
  {
    slug: 'school',
    category: 'daily-life',
    sourceIds: ['adaSchool', 'rileySchool', 'niddkSchool', 'ispadHypoglycaemia', 'ucDavisLows'],
  },
  { slug: 'ketones', category: 'highs', sourceIds: ['ispadSickDays', 'rchSickDays', 'uclhHighs'] },
  {
    slug: 'storing-insulin',
    category: 'insulin',
    sourceIds: ['ispadInsulin', 'insulinWithoutFridge'],
  },
  {
    slug: 'glucose-readings',
    category: 'monitoring',
    sourceIds: ['ispadTargets2022', 'ispadTargets2024', 'uclhHighs', 'meterManual'],
  },
  {
    slug: 'severe-low',
    category: 'lows',
    sourceIds: ['ispadHypoglycaemia', 'bcChildrensLows', 'ucDavisLows'],
  },
  { slug: 'sick-days', category: 'highs', sourceIds: ['ispadSickDays', 'rchSickDays'] },
  {
    slug: 'dose-factors',
    category: 'insulin',
    sourceIds: ['ispadInsulin', 'rchDoseSettings', 'uclhHighs', 'hscCorrections'],
  },
  {
    slug: 'exercise',
    category: 'daily-life',
    sourceIds: ['ispadExercise', 'ispadHypoglycaemia', 'dailyActivity'],
  },
  {
    slug: 'injections',
    category: 'insulin',
    sourceIds: ['injectionRecommendations', 'penTechnique', 'injectionSurvey', 'ispadInsulin'],
  },
  {
    slug: 'ramadan',
    category: 'daily-life',
    sourceIds: ['ramadanStudy', 'breakingTheFast', 'ramadanInterview', 'ramadanPlanning'],
  },
];
