import type { LengthBasis, PackageItem, RentalSnowfall } from '@traccia/domain/rentals';
import { useTranslation } from 'react-i18next';
import { formatRange } from '../../components/rentals/rentalText';
import type { IconName } from '../../components/ui';
import { useFormatters } from '../useFormatters';
import type { PartyMember } from './useRentalPlan';

interface AdviceReason {
  /** The item that the line is about, or `null` for one that is not rented by itself. */
  item: PackageItem | null;
  icon: IconName;
  title: string;
  reason: string;
}

interface AdviceReasons {
  /** The reason for the type of skis or snowboard. */
  boardReason: string;
  reasons: AdviceReason[];
}

/** One line per recommendation, each with its reason. */
export function useAdviceReasons(
  { profile, advice }: PartyMember,
  snowfall: RentalSnowfall,
): AdviceReasons {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatSnow } = useFormatters();
  const { board, boots, poleLengthCm } = advice;
  const isSki = profile.discipline === 'ski';

  function describeBoardType(): string {
    if (!board.isWidenedForSnow) return t(`rentals.reason.type.${board.type}`);
    const snow = formatSnow(snowfall.totalCm).text;
    if (!snowfall.lastSnowDate) return t('rentals.reason.freshSnow', { snow });
    const weekday = formatDate(snowfall.lastSnowDate, 'weekday');
    return t('rentals.reason.forecastSnow', { snow, weekday });
  }

  function describeLength(basis: LengthBasis): string {
    switch (basis.type) {
      case 'height': {
        const adjustments = (['levelOffset', 'terrainOffset', 'weightOffset'] as const)
          .map((name) => ({ name, offsetCm: basis[`${name}Cm`] }))
          .filter(({ offsetCm }) => offsetCm !== 0)
          .map(({ name, offsetCm }) =>
            t(`rentals.reason.length.${name}`, {
              offset: `${offsetCm > 0 ? '+' : ''}${formatNumber(offsetCm)}`,
            }),
          )
          .join(', ');
        const height = formatNumber(profile.heightCm);
        return t('rentals.reason.length.height', { height, adjustments });
      }
      case 'childHeight':
        return t(`rentals.reason.length.childHeight.${isSki ? profile.level : 'beginner'}`);
      case 'weight':
        return t(
          `rentals.reason.length.${profile.level === 'beginner' ? 'beginnerWeight' : 'weight'}`,
        );
      case 'limit':
        return t('rentals.reason.length.limit');
    }
  }

  function describeBoots(): Pick<AdviceReason, 'title' | 'reason'> {
    if (boots.mondopoint === null) {
      return { title: t('rentals.item.boots'), reason: t('rentals.reason.unknownBoots') };
    }
    const size = formatNumber(boots.mondopoint, 1);
    return boots.isEstimate
      ? {
          title: t('rentals.advice.bootsEstimateTitle', { size }),
          reason: t('rentals.reason.estimatedBoots'),
        }
      : {
          title: t('rentals.advice.bootsTitle', { size }),
          reason: t('rentals.reason.measuredBoots'),
        };
  }

  const boardName = t(`rentals.board.${profile.discipline}.${board.type}`);
  const boardReason = describeBoardType();
  const reasons: (AdviceReason | false)[] = [
    {
      item: 'board',
      icon: isSki ? 'material:ski' : 'material:snowboard',
      title: board.waistMm
        ? t('rentals.advice.waistTitle', { board: boardName, range: formatRange(board.waistMm) })
        : boardName,
      reason: boardReason,
    },
    {
      item: null,
      icon: 'material:ruler',
      title: t('rentals.advice.lengthTitle', { range: formatRange(board.length.rangeCm) }),
      reason: describeLength(board.length.basis),
    },
    board.isWide && {
      item: null,
      icon: 'material:arrow-expand-horizontal',
      title: t('rentals.advice.wideTitle'),
      reason: t('rentals.reason.wide'),
    },
    advice.rentalItems.includes('board') && {
      item: null,
      icon: 'pricetag-outline',
      title: t(`rentals.tier.${advice.rentalPackage.tier}`),
      reason: t('rentals.reason.tier'),
    },
    { item: 'boots', icon: 'footsteps', ...describeBoots() },
    {
      item: null,
      icon: 'speedometer-outline',
      title: t(`rentals.advice.${isSki ? 'flexTitle' : 'snowboardFlexTitle'}`, {
        range: formatRange(boots.flex),
      }),
      reason: t('rentals.reason.flex'),
    },
    poleLengthCm !== null && {
      item: 'poles',
      icon: 'material:human-male-height',
      title: t('rentals.advice.polesTitle', { length: poleLengthCm }),
      reason: t('rentals.reason.poles'),
    },
    {
      item: 'helmet',
      icon: 'material:racing-helmet',
      title: t('rentals.item.helmet'),
      reason: t('rentals.reason.helmet'),
    },
    advice.needsAvalancheKit && {
      item: 'avalancheKit',
      icon: 'material:shovel',
      title: t('rentals.advice.avalancheKitTitle'),
      reason: t('rentals.reason.avalancheKit'),
    },
    {
      item: null,
      icon: 'construct-outline',
      title: t('rentals.advice.bindingsTitle'),
      reason: t(`rentals.reason.${profile.discipline}Bindings`),
    },
  ];
  return { boardReason, reasons: reasons.filter((reason) => reason !== false) };
}
