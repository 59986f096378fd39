import type { IconName } from '@miqdar/design-tokens';
import type { ComponentType } from 'react';
import type { TranslationKey } from '../../i18n';
import type { StepKey } from '../../i18n/step-key';
import {
  CorrectionPreview,
  FactorsPreview,
  LowPreview,
  MealPreview,
} from './previews/calculator-previews';
import {
  FoodsPreview,
  LogPreview,
  PeoplePreview,
  SettingsPreview,
} from './previews/daily-previews';
import { BackupDrawing, ReportsDrawing } from './previews/drawings';
import { ContactPreview, LibraryPreview, MeterPreview } from './previews/online-previews';

export const GUIDE_GROUPS = ['calculator', 'daily', 'family', 'more'] as const;

type GuidePageDefinition = {
  topic: string;
  group: (typeof GUIDE_GROUPS)[number];
  icon: IconName;
  Preview: ComponentType;
  /** The screen that the page explains. */
  screen: { titleKey: TranslationKey; path: string };
  stepKeys: StepKey[];
};

/** In reading order. */
export const GUIDE_PAGES = [
  {
    topic: 'factors',
    group: 'calculator',
    icon: 'calculator',
    Preview: FactorsPreview,
    screen: { titleKey: 'calculator.tabs.factors', path: '/calculator/factors' },
    stepKeys: [
      'guide.factors.enter',
      'guide.factors.carbRatio',
      'guide.factors.isf',
      'guide.factors.raiseFactor',
    ],
  },
  {
    topic: 'meal',
    group: 'calculator',
    icon: 'syringe',
    Preview: MealPreview,
    screen: { titleKey: 'calculator.tabs.meal', path: '/calculator/meal' },
    stepKeys: ['guide.meal.carbs', 'guide.meal.correction', 'guide.meal.total', 'guide.meal.save'],
  },
  {
    topic: 'correction',
    group: 'calculator',
    icon: 'target',
    Preview: CorrectionPreview,
    screen: { titleKey: 'calculator.tabs.correction', path: '/calculator/correction' },
    stepKeys: [
      'guide.correction.enter',
      'guide.correction.activeInsulin',
      'guide.correction.ketones',
    ],
  },
  {
    topic: 'low',
    group: 'calculator',
    icon: 'cup',
    Preview: LowPreview,
    screen: { titleKey: 'calculator.tabs.low', path: '/calculator/low' },
    stepKeys: ['guide.low.enter', 'guide.low.give', 'guide.low.recheck'],
  },
  {
    topic: 'foods',
    group: 'daily',
    icon: 'bowl',
    Preview: FoodsPreview,
    screen: { titleKey: 'common.sections.foods', path: '/foods' },
    stepKeys: ['guide.foods.search', 'guide.foods.points', 'guide.foods.send', 'guide.foods.own'],
  },
  {
    topic: 'log',
    group: 'daily',
    icon: 'lineChart',
    Preview: LogPreview,
    screen: { titleKey: 'common.sections.log', path: '/log' },
    stepKeys: ['guide.log.add', 'guide.log.review', 'guide.log.edit'],
  },
  {
    topic: 'settings',
    group: 'daily',
    icon: 'settings',
    Preview: SettingsPreview,
    screen: { titleKey: 'settings.title', path: '/settings' },
    stepKeys: ['guide.settings.unit', 'guide.settings.targets', 'guide.settings.erase'],
  },
  {
    topic: 'reports',
    group: 'family',
    icon: 'stethoscope',
    Preview: ReportsDrawing,
    screen: { titleKey: 'settings.reports', path: '/export' },
    stepKeys: ['guide.reports.doctor', 'guide.reports.careSheet', 'guide.reports.share'],
  },
  {
    topic: 'backup',
    group: 'family',
    icon: 'download',
    Preview: BackupDrawing,
    screen: { titleKey: 'settings.backup', path: '/backup' },
    stepKeys: ['guide.backup.create', 'guide.backup.keep', 'guide.backup.restore'],
  },
  {
    topic: 'people',
    group: 'family',
    icon: 'people',
    Preview: PeoplePreview,
    screen: { titleKey: 'profile.people.title', path: '/people' },
    stepKeys: ['guide.people.add', 'guide.people.switch', 'guide.people.check'],
  },
  {
    topic: 'library',
    group: 'more',
    icon: 'article',
    Preview: LibraryPreview,
    screen: { titleKey: 'common.sections.articles', path: '/articles' },
    stepKeys: ['guide.library.read', 'guide.library.bookmark', 'guide.library.watch'],
  },
  {
    topic: 'contact',
    group: 'more',
    icon: 'message',
    Preview: ContactPreview,
    screen: { titleKey: 'common.sections.contact', path: '/contact' },
    stepKeys: ['guide.contact.write', 'guide.contact.send', 'guide.contact.reply'],
  },
  {
    topic: 'meter',
    group: 'more',
    icon: 'glucoseMeter',
    Preview: MeterPreview,
    screen: { titleKey: 'common.sections.meter', path: '/meter' },
    stepKeys: ['guide.meter.shop', 'guide.meter.unit'],
  },
] as const satisfies GuidePageDefinition[];

export type GuidePage = (typeof GUIDE_PAGES)[number];
