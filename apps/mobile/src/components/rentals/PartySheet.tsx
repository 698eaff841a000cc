import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartyMember } from '../../hooks/rentals/useRentalPlan';
import { useRentalStateUpdate } from '../../hooks/rentals/useRentalStateUpdate';
import { useSetting } from '../../hooks/useSetting';
import type { RentalResort } from '../../navigation/routes';
import { MAX_PROFILE_COUNT } from '../../store/rentalStore';
import { spacing } from '../../theme';
import { Button, CardGroup, Icon, IconButton, Row, Sheet, Text, Touchable } from '../ui';
import { formatBodyHeight } from './rentalText';
import { toggleItem } from './toggleItem';

interface PartySheetProps {
  resort: RentalResort;
  members: PartyMember[];
  onClose(): void;
}

export function PartySheet({ resort, members, onClose }: PartySheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useSetting('units');
  const updateRentalState = useRentalStateUpdate();
  const excludedIds = members
    .filter(({ isRenting }) => !isRenting)
    .map(({ profile }) => profile.id);

  function openForm(profileId?: string): void {
    onClose();
    navigation.navigate('RentalProfile', { resort, profileId });
  }

  return (
    <Sheet
      isVisible
      title={t('rentals.party.title')}
      subtitle={t('rentals.party.subtitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <CardGroup>
        {members.map(({ profile, displayName, isRenting }) => (
          <Row key={profile.id}>
            <Touchable
              role="checkbox"
              aria-checked={isRenting}
              style={styles.member}
              onPress={() =>
                void updateRentalState({ excludedProfileIds: toggleItem(excludedIds, profile.id) })
              }
            >
              <Icon
                name={isRenting ? 'checkbox' : 'square-outline'}
                size={24}
                color={isRenting ? 'primary' : 'onSurfaceVariant'}
              />
              <View style={styles.texts}>
                <Text variant="bodyStrong">{displayName}</Text>
                <Text variant="secondary">
                  {[
                    t(`rentals.discipline.${profile.discipline}`),
                    t(`rentals.level.${profile.level}`),
                    formatBodyHeight(profile.heightCm, units),
                  ].join(' · ')}
                </Text>
              </View>
            </Touchable>
            <IconButton
              icon="create-outline"
              label={t('rentals.advice.edit', { name: displayName })}
              onPress={() => openForm(profile.id)}
            />
          </Row>
        ))}
      </CardGroup>
      {members.length < MAX_PROFILE_COUNT ? (
        <Button
          variant="secondary"
          icon="person-add"
          label={t('rentals.party.add')}
          onPress={() => openForm()}
        />
      ) : (
        <Text variant="secondary" align="center">
          {t('rentals.party.full', { count: MAX_PROFILE_COUNT })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
