import type { Prize, Standing } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { spacing } from '../../theme';
import { Badge, CardGroup, Icon, Row, SectionHeading, Text, TintedIcon, Touchable } from '../ui';

function PrizeRow({ prize, rank }: { prize: Prize; rank: number | null }): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { scope, rankFrom, rankTo, description, sponsor, rulesUrl } = prize;
  const places =
    rankFrom === rankTo
      ? t('trophy.prizes.place', { rank: rankFrom })
      : t('trophy.prizes.places', { from: rankFrom, to: rankTo });

  return (
    <Touchable role="link" onPress={() => openUrl(rulesUrl)} style={styles.row}>
      <TintedIcon name="gift" tone="gold" size={42} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{description}</Text>
        <Text variant="secondary">{`${t(`trophy.prizes.scope.${scope}`)} · ${places}`}</Text>
        <Text variant="secondary">{t('trophy.prizes.sponsor', { sponsor })}</Text>
        <Row isWrapping justify="space-between" style={styles.footer}>
          <Row gap="xs">
            <Text variant="secondaryStrong" color="primary">
              {t('trophy.prizes.rules')}
            </Text>
            <Icon name="open-outline" size={14} color="primary" />
          </Row>
          {rank !== null && rankFrom <= rank && rank <= rankTo && (
            <Badge tone="gold" icon="star" label={t('trophy.prizes.holding')} />
          )}
        </Row>
      </View>
    </Touchable>
  );
}

interface PrizeListProps {
  prizes: readonly Prize[];
  standing: Standing | null;
}

export function PrizeList({ prizes, standing }: PrizeListProps): ReactElement | null {
  const { t } = useTranslation();
  if (prizes.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('trophy.prizes.title')} />
      <CardGroup>
        {prizes.map((prize) => (
          <PrizeRow key={prize.id} prize={prize} rank={standing?.ranks[prize.scope] ?? null} />
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1 },
  footer: { marginTop: spacing.xs },
});
