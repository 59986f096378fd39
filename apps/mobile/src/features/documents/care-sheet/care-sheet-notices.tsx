import { MAX_COLUMNS_PER_PAGE, THRESHOLDS } from '@miqdar/clinical';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatGrams } from '../../../components/quantity-text';
import type { Profile } from '../../../database/schema';
import { useTranslation } from '../../../i18n';
import { Banner } from '../../../ui';
import { MissingNameBanner } from '../missing-name-banner';

export function CareSheetNotices({
  profile,
  pageCount,
}: {
  profile: Profile;
  pageCount: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MissingNameBanner description={t('documents.careSheet.noName')} />
      {(profile.carbRatio === null || profile.isf === null) && (
        <Banner
          icon="calculator"
          title={t('documents.careSheet.noFactors')}
          description={t('documents.careSheet.noFactorsDescription')}
          onPress={() => router.dismissTo('/calculator/factors')}
        />
      )}
      {profile.doctorLowCarbsG === null && (
        <Banner
          icon="stethoscope"
          title={t('documents.careSheet.lowAmount', {
            grams: formatGrams(THRESHOLDS.minLowTreatmentG, t),
          })}
          description={t('calculator.low.askDoctorDescription')}
          onPress={() => router.navigate('/profile')}
        />
      )}
      {pageCount > 1 && (
        <Banner
          tone="neutral"
          icon="clock"
          title={t('documents.careSheet.severalPages', { count: pageCount })}
          description={t('documents.careSheet.severalPagesDescription', {
            maxCount: MAX_COLUMNS_PER_PAGE,
          })}
        />
      )}
    </>
  );
}
