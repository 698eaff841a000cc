import type { RentalSnowfall } from '@traccia/domain/rentals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdviceReasons } from '../../hooks/rentals/useAdviceReasons';
import type { PartyMember } from '../../hooks/rentals/useRentalPlan';
import { Badge, CardGroup, ListRow } from '../ui';

interface AdviceReasonListProps {
  member: PartyMember;
  snowfall: RentalSnowfall;
}

export function AdviceReasonList({ member, snowfall }: AdviceReasonListProps): ReactElement {
  const { t } = useTranslation();
  const { reasons } = useAdviceReasons(member, snowfall);
  return (
    <CardGroup>
      {reasons.map(({ item, icon, title, reason }) => (
        <ListRow
          key={title}
          icon={icon}
          tone={item === 'avalancheKit' ? 'warning' : 'primary'}
          title={title}
          subtitle={reason}
          trailing={
            item && member.profile.ownedItems.includes(item) ? (
              <Badge tone="success" label={t('rentals.advice.owned')} />
            ) : undefined
          }
        />
      ))}
    </CardGroup>
  );
}
