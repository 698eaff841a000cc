import type { PackageItem } from '@traccia/domain/rentals';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PartyMember } from '../../hooks/rentals/useRentalPlan';
import { spacing } from '../../theme';
import { Card, CardGroup, Figure, Text } from '../ui';
import { formatBodyHeight, formatBodyWeight, formatRange } from './rentalText';

interface CounterLine {
  title: string;
  details?: (string | false | null)[];
  figure?: { value: string; unit: string };
}

function describeItem(
  t: TFunction,
  item: PackageItem,
  { profile, advice }: PartyMember,
): CounterLine {
  const { board, boots, poleLengthCm } = advice;
  switch (item) {
    case 'board':
      return {
        title: t(`rentals.board.${profile.discipline}.${board.type}`),
        figure: { value: formatRange(board.length.rangeCm), unit: 'cm' },
        details: [
          t(`rentals.tier.${advice.rentalPackage.tier}`),
          board.waistMm && t('rentals.counter.waist', { range: formatRange(board.waistMm) }),
          board.isWide && t('rentals.advice.wide'),
        ],
      };
    case 'boots':
      return {
        title: t('rentals.item.boots'),
        figure:
          boots.mondopoint === null
            ? undefined
            : { value: boots.mondopoint.toFixed(1), unit: 'mondopoint' },
        details: [
          t('rentals.counter.flex', { range: formatRange(boots.flex) }),
          boots.isEstimate && t('rentals.counter.estimatedSize'),
          boots.mondopoint === null && t('rentals.counter.measureFoot'),
        ],
      };
    case 'poles':
      return {
        title: t('rentals.item.poles'),
        figure: { value: String(poleLengthCm), unit: 'cm' },
      };
    case 'helmet':
      return { title: t('rentals.item.helmet') };
    case 'avalancheKit':
      return { title: t('rentals.advice.avalancheKitTitle') };
  }
}

function describeBindings(t: TFunction, { profile }: PartyMember): CounterLine {
  return {
    title: t('rentals.counter.bindings'),
    details: [
      formatBodyHeight(profile.heightCm, 'metric'),
      formatBodyWeight(profile.weightKg, 'metric'),
      t(`rentals.level.${profile.level}`),
    ],
  };
}

function joinParts(parts: CounterLine['details'] = []): string {
  return parts.filter(Boolean).join(' · ');
}

/** Italian leads whatever the app's language, since it is for the shop's staff. */
function BilingualLine({ describe }: { describe(t: TFunction): CounterLine }): ReactElement {
  const { i18n } = useTranslation();
  const italian = describe(i18n.getFixedT('it'));
  const english = describe(i18n.getFixedT('en'));
  const translatedDetails = english.details?.filter((detail) => !italian.details?.includes(detail));
  return (
    <View accessible style={styles.line}>
      <Text variant="subtitle" accessibilityLanguage="it">
        {italian.title}
      </Text>
      {italian.figure && <Figure {...italian.figure} size={52} color="primary" />}
      {italian.details && (
        <Text variant="heading" accessibilityLanguage="it">
          {joinParts(italian.details)}
        </Text>
      )}
      <Text color="onSurfaceVariant" accessibilityLanguage="en">
        {[english.title, joinParts(translatedDetails)].filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

interface CounterCardProps {
  member: PartyMember;
  dayCount: number;
}

/** What one person rents, in large type and always in metric units. */
export function CounterCard({ member, dayCount }: CounterCardProps): ReactElement {
  const { rentalItems } = member.advice;
  return (
    <>
      <Card tone="primary" style={styles.request}>
        <BilingualLine
          describe={(t) => ({ title: t('rentals.counter.request', { count: dayCount }) })}
        />
      </Card>
      <CardGroup>
        {rentalItems.map((item) => (
          <BilingualLine key={item} describe={(t) => describeItem(t, item, member)} />
        ))}
        {(rentalItems.includes('board') || rentalItems.includes('boots')) && (
          <BilingualLine describe={(t) => describeBindings(t, member)} />
        )}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  request: { paddingVertical: 0 },
  line: { paddingVertical: spacing.md, gap: 2 },
});
