import { rankingScopeSchema, type RankingScope } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../ui';

interface ScopeControlProps {
  value: RankingScope;
  onChange(scope: RankingScope): void;
}

export function ScopeControl(props: ScopeControlProps): ReactElement {
  const { t } = useTranslation();
  const options = rankingScopeSchema.options.map((scope) => ({
    value: scope,
    label: t(`trophy.scope.${scope}`),
  }));
  return <SegmentedControl label={t('trophy.ranking.title')} options={options} {...props} />;
}
