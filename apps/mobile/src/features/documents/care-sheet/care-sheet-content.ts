import {
  calculateHouseholdEquivalents,
  findLowLimitMgdl,
  formatGlucose,
  THRESHOLDS,
} from '@miqdar/clinical';
import { MAX_CONTACT_COUNT } from '../../../data/documents/emergency-contacts';
import { formatDate } from '../../../i18n';
import type { DocumentContext } from '../document-context';
import type { PrintContent } from '../print-document';
import { CARE_SHEET_CSS, CARE_SHEET_TEMPLATE } from './care-sheet-template';
import { createDosePageViews } from './dose-table-view';

export function createCareSheetContent(context: DocumentContext): PrintContent {
  const { t, language, profile, nowMs } = context;
  const view = {
    header: {
      title: t('careSheet.title'),
      primaryDetail: t('careSheet.review'),
      secondaryDetail: `${formatDate(nowMs, 'dayMonthYear', language)} · ${t('careSheet.validity')}`,
    },
    pages: createDosePageViews(context),
    low: createLowView(context),
    illness: t('careSheet.illness'),
    noTables: t('careSheet.noTables'),
    phonesTitle: t('careSheet.phones'),
    contacts: profile.emergencyContacts,
    blankContacts: Array.from(
      { length: MAX_CONTACT_COUNT - profile.emergencyContacts.length },
      () => true,
    ),
  };
  return { template: CARE_SHEET_TEMPLATE, css: CARE_SHEET_CSS, view };
}

function createLowView({ t, profile, unit }: DocumentContext): object {
  const carbsG = profile.doctorLowCarbsG ?? THRESHOLDS.minLowTreatmentG;
  const { juiceMl, sugarTeaspoons } = calculateHouseholdEquivalents(carbsG);
  const limit = formatGlucose(findLowLimitMgdl(profile.targetLow, unit), unit);

  return {
    title: t('careSheet.low.title', { limit: `${limit} ${t(`glucose.units.${unit}`)}` }),
    signs: t('careSheet.low.signs'),
    carbsG,
    gramsWord: t('quantity.gramsWord', { count: carbsG }),
    fastSugar: t('careSheet.low.fastSugar'),
    source: profile.doctorLowCarbsG === null ? '' : t('careSheet.low.doctorAmount'),
    steps: [
      t('careSheet.low.give', {
        juiceMl,
        teaspoons: t('calculator.low.sugarAmount', { count: sugarTeaspoons }),
      }),
      t('careSheet.low.retest', { minutes: THRESHOLDS.recheckMinutes }),
      t('careSheet.low.repeat'),
      t('careSheet.low.eat'),
    ],
    unconscious: t('careSheet.low.unconscious'),
    unconsciousSteps: t('safety.unconscious.actionDetail'),
  };
}
