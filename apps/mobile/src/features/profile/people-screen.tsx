import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { describeFactor } from '../../components/factor-text';
import { useAppDispatch, useAppSelector } from '../../data/hooks';
import { selectProfiles } from '../../data/profile/selectors';
import { activateProfile } from '../../data/profile/thunks';
import { selectActiveProfileId, selectGlucoseUnit } from '../../data/settings/slice';
import type { Profile } from '../../database/schema';
import { isolateText, useTranslation } from '../../i18n';
import {
  Badge,
  Button,
  ErrorBanner,
  Icon,
  Illustration,
  ListGroup,
  navigateBack,
  Screen,
  ScreenBody,
  Text,
  Touchable,
  useAsyncAction,
  useToast,
} from '../../ui';
import { AddPersonSheet } from './add-person-sheet';

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const dispatch = useAppDispatch();
  const profiles = useAppSelector(selectProfiles);
  const activeProfileId = useAppSelector(selectActiveProfileId);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const selectAction = useAsyncAction(async ({ id, name }: Profile) => {
    if (id !== activeProfileId) {
      await dispatch(activateProfile(id));
      showSuccess(t('profile.people.switched', { name: isolateText(name) }));
    }
    navigateBack();
  });

  return (
    <Screen title={t('profile.people.title')} onBack={navigateBack}>
      <ScreenBody
        footer={
          <Button
            icon="plus"
            label={t('profile.people.add')}
            onPress={() => setIsAddSheetOpen(true)}
          />
        }
      >
        <Illustration icon="people" />
        <Text color="textSecondary" isCentered className="mb-2 px-card">
          {t('profile.people.description')}
        </Text>
        {selectAction.hasFailed && <ErrorBanner message={t('common.saveFailed')} />}
        <View role="radiogroup" aria-label={t('profile.people.title')}>
          <ListGroup>
            {profiles.map((profile) => (
              <PersonRow
                key={profile.id}
                profile={profile}
                isActive={profile.id === activeProfileId}
                onPress={() => selectAction.run(profile)}
              />
            ))}
          </ListGroup>
        </View>
      </ScreenBody>
      {isAddSheetOpen && <AddPersonSheet onClose={() => setIsAddSheetOpen(false)} />}
    </Screen>
  );
}

type PersonRowProps = { profile: Profile; isActive: boolean; onPress: () => void };

function PersonRow({ profile: { name, carbRatio }, isActive, onPress }: PersonRowProps): ReactNode {
  const { t } = useTranslation();
  const unit = useAppSelector(selectGlucoseUnit);
  const displayedName = name || t('profile.people.unnamed');
  const avatarColor = isActive ? 'onPrimary' : 'primary';
  const [initial] = name;

  return (
    <Touchable
      role="radio"
      aria-label={displayedName}
      aria-checked={isActive}
      onPress={onPress}
      className="flex-row items-center gap-gap px-card py-3.5"
    >
      <View
        className={clsx(
          'h-12 w-12 items-center justify-center rounded-pill',
          isActive ? 'bg-primary' : 'bg-primaryContainer',
        )}
      >
        {initial === undefined ? (
          <Icon name="person" color={avatarColor} />
        ) : (
          <Text size="heading" weight="bold" color={avatarColor}>
            {initial}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text size="subheading" weight="semibold">
          {displayedName}
        </Text>
        <Text size="label" color="textSecondary">
          {carbRatio === null
            ? t('profile.people.noFactors')
            : describeFactor('carbRatio', carbRatio, unit, t)}
        </Text>
      </View>
      {isActive && <Badge tone="primary" label={t('profile.people.active')} />}
    </Touchable>
  );
}
