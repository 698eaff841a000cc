import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberSelection } from '../../hooks/rentals/useMemberSelection';
import type { RentalPlan } from '../../hooks/rentals/useRentalPlan';
import { createStylesHook } from '../../hooks/useTheme';
import type { RentalResort } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Button, Row } from '../ui';
import { AdviceCard } from './AdviceCard';
import { AvalancheNotice } from './AvalancheNotice';
import { InvitationCard } from './InvitationCard';
import { MemberChips } from './MemberChips';

interface AdviceSummaryProps {
  resort: RentalResort;
  plan: RentalPlan;
  onChooseParty(): void;
}

/** The top of the Rentals tab: one member's advice, or the invitation to get some. */
export function AdviceSummary({ resort, plan, onChooseParty }: AdviceSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const selection = useMemberSelection(plan.party);
  const { member } = selection;

  if (plan.members.length === 0) {
    return (
      <InvitationCard
        actionLabel={t('rentals.invitation.action')}
        onPress={() => navigation.navigate('RentalProfile', { resort })}
      />
    );
  }
  if (!member)
    return <InvitationCard actionLabel={t('rentals.party.choose')} onPress={onChooseParty} />;

  const params = { resort, profileId: member.profile.id };
  return (
    <>
      <MemberChips {...selection} />
      <AdviceCard member={member} snowfall={plan.snowfall}>
        <Row gap="xs" justify="space-between" isWrapping style={styles.actions}>
          <Button
            variant="text"
            size="small"
            label={t('rentals.advice.showReasons')}
            onPress={() => navigation.navigate('RentalAdvice', params)}
          />
          <Button
            variant="text"
            size="small"
            icon="id-card-outline"
            label={t('rentals.advice.showCounterCard')}
            onPress={() => navigation.navigate('RentalCounter', params)}
          />
        </Row>
      </AdviceCard>
      {member.advice.needsAvalancheKit && <AvalancheNotice resortId={resort.id} />}
    </>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  actions: {
    marginTop: spacing.xs,
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
    borderTopWidth: 1,
    borderTopColor: tones.primary.border,
  },
}));
