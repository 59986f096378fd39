import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { ProfileNameBadge } from '../../../components/profile-name-badge';
import { useAppSelector } from '../../../data/hooks';
import { selectActiveProfile } from '../../../data/profile/selectors';
import { selectGlucoseUnit } from '../../../data/settings/slice';
import { useTranslation } from '../../../i18n';
import { Banner, Card, navigateBack, Screen, ScreenBody, SectionTitle } from '../../../ui';
import { createCareSheet } from '../create-files';
import { FileContentsCard } from '../file-contents-card';
import { LanguageField } from '../language-field';
import { PrivacyNote } from '../privacy-note';
import { ShareFooter } from '../share-footer';
import { CareSheetNotices } from './care-sheet-notices';
import { ContactList } from './contact-list';
import { DoseTableCard } from './dose-table-card';
import { createDosePageViews } from './dose-table-view';

export function CareSheetScreen(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const profile = useAppSelector(selectActiveProfile);
  const unit = useAppSelector(selectGlucoseUnit);
  const [language, setLanguage] = useState(translator.language);
  const pages = useMemo(
    () => createDosePageViews({ ...translator, profile, unit }),
    [translator, profile, unit],
  );

  const footer = (
    <ShareFooter
      label={t('documents.sharePdf')}
      isDisabled={profile.name === ''}
      createFile={() => createCareSheet(language)}
    />
  );

  return (
    <Screen
      title={t('documents.careSheet.title')}
      onBack={navigateBack}
      actions={<ProfileNameBadge />}
    >
      <ScreenBody footer={footer}>
        <FileContentsCard kind="careSheet" language={language} />
        <CareSheetNotices profile={profile} pageCount={pages.length} />
        <Card>
          <LanguageField value={language} onChange={setLanguage} />
        </Card>
        <SectionTitle>{t('documents.careSheet.phones')}</SectionTitle>
        <ContactList profile={profile} />
        {pages.map(
          ({ hoursNotice, doses }) =>
            doses && (
              <Fragment key={hoursNotice}>
                <SectionTitle>{hoursNotice ?? t('documents.careSheet.checkDoses')}</SectionTitle>
                {doses.tables.map((table) => (
                  <DoseTableCard key={table.title} table={table} />
                ))}
              </Fragment>
            ),
        )}
        <Banner
          tone="neutral"
          icon="stethoscope"
          title={t('careSheet.review')}
          description={t('documents.careSheet.reprint')}
        />
        <PrivacyNote />
      </ScreenBody>
    </Screen>
  );
}
