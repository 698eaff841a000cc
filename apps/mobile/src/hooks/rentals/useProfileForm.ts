import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertToProfileFormValues,
  createEmptyProfileFormValues,
  createProfileFormSchema,
  type ProfileFormValues,
  type RentalTrip,
  type SkierProfileInput,
} from '@traccia/domain/rentals';
import type { LocalDate } from '@traccia/domain/time';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { RentalResort } from '../../navigation/routes';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useSetting } from '../useSetting';
import { useRentalPlan } from './useRentalPlan';
import { useRentalStateUpdate } from './useRentalStateUpdate';

export type ProfileForm = UseFormReturn<ProfileFormValues, unknown, SkierProfileInput>;

interface ProfileFormState {
  form: ProfileForm;
  /** The first profile's form also asks for the trip. */
  isFirstProfile: boolean;
  trip: RentalTrip;
  setTrip(trip: RentalTrip): void;
  today: LocalDate;
  submit(): void;
  deleteProfile(): void;
  /** The profile was saved or deleted. */
  isFinished: boolean;
}

/** Edits the profile with `editedProfileId`, or creates one without it. */
export function useProfileForm(resort: RentalResort, editedProfileId?: string): ProfileFormState {
  const { platform, rentalStore } = useServices();
  const { language } = useFormatters();
  const units = useSetting('units');
  const plan = useRentalPlan(resort);
  const updateRentalState = useRentalStateUpdate();

  const [profileId] = useState(() => editedProfileId ?? platform.device.createUuid());
  const [isFirstProfile] = useState(plan.members.length === 0);
  const [trip, setTrip] = useState(plan.trip);
  const [isFinished, setIsFinished] = useState(false);

  const savedProfile = plan.members.find(({ profile }) => profile.id === profileId)?.profile;
  const form = useForm({
    resolver: zodResolver(createProfileFormSchema(units)),
    defaultValues: savedProfile
      ? convertToProfileFormValues(savedProfile, units, language === 'it' ? ',' : '.')
      : createEmptyProfileFormValues(units),
  });

  async function saveProfile(input: SkierProfileInput): Promise<void> {
    const profile = { ...input, id: profileId };
    const { profiles } = rentalStore.getState();
    const isSaved = await updateRentalState({
      ...trip,
      profiles: profiles.some(({ id }) => id === profileId)
        ? profiles.map((other) => (other.id === profileId ? profile : other))
        : [...profiles, profile],
    });
    setIsFinished(isSaved);
  }

  async function deleteProfile(): Promise<void> {
    const { profiles, excludedProfileIds } = rentalStore.getState();
    const isDeleted = await updateRentalState({
      profiles: profiles.filter(({ id }) => id !== profileId),
      excludedProfileIds: excludedProfileIds.filter((id) => id !== profileId),
    });
    setIsFinished(isDeleted);
  }

  return {
    form,
    isFirstProfile,
    trip,
    setTrip,
    today: plan.today,
    submit: () => void form.handleSubmit(saveProfile)(),
    deleteProfile: () => void deleteProfile(),
    isFinished,
  };
}
