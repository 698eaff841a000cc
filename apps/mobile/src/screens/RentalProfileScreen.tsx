import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileFields } from '../components/rentals/ProfileFields';
import { TripFields } from '../components/rentals/TripFields';
import {
  BottomBar,
  Button,
  ConfirmDialog,
  IconButton,
  Screen,
  ScrollContent,
  StackHeader,
  UnsavedChangesGuard,
} from '../components/ui';
import { useProfileForm } from '../hooks/rentals/useProfileForm';
import type { RootScreenProps } from '../navigation/routes';

export function RentalProfileScreen({ route }: RootScreenProps<'RentalProfile'>): ReactElement {
  const { t } = useTranslation();
  const { resort, profileId } = route.params;
  const state = useProfileForm(resort, profileId);
  const [isDeletePending, setIsDeletePending] = useState(false);

  return (
    <Screen>
      <StackHeader
        title={t(profileId ? 'rentals.form.editTitle' : 'rentals.form.newTitle')}
        subtitle={t('rentals.form.subtitle')}
      >
        {profileId && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            color="error"
            label={t('rentals.form.delete')}
            onPress={() => setIsDeletePending(true)}
          />
        )}
      </StackHeader>
      <ScrollContent keyboardDismissMode="on-drag">
        <ProfileFields form={state.form} />
        {state.isFirstProfile && (
          <TripFields today={state.today} trip={state.trip} onChange={state.setTrip} />
        )}
      </ScrollContent>
      <BottomBar>
        <Button
          label={t(state.isFirstProfile ? 'rentals.form.submit' : 'common.save')}
          style={styles.submit}
          onPress={state.submit}
        />
      </BottomBar>

      <ConfirmDialog
        isVisible={isDeletePending}
        isDestructive
        icon="trash-outline"
        title={t('rentals.form.deleteTitle')}
        message={t('rentals.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          setIsDeletePending(false);
          state.deleteProfile();
        }}
        onCancel={() => setIsDeletePending(false)}
      />
      <UnsavedChangesGuard
        hasChanges={state.form.formState.isDirty}
        isFinished={state.isFinished}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
