import {
  compassDirectionSchema,
  type AvalancheProblem,
  type CompassDirection,
} from '@traccia/domain/conditions';
import { arc } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useScopeText } from '../../../hooks/resorts/useScopeText';
import { useTheme } from '../../../hooks/useTheme';
import { capitalizeText } from '../../../i18n/dateFormatters';
import { fontFamilies } from '../../../theme';
import { CardGroup, ListRow } from '../../ui';

const DIRECTIONS = compassDirectionSchema.options;
const SECTOR_ANGLE = (2 * Math.PI) / DIRECTIONS.length;

const SECTORS = DIRECTIONS.map((direction, index) => ({
  direction,
  path:
    arc()({
      innerRadius: 0,
      outerRadius: 22,
      startAngle: (index - 0.5) * SECTOR_ANGLE,
      endAngle: (index + 0.5) * SECTOR_ANGLE,
    }) ?? '',
}));

function AspectRose({ aspects }: { aspects: CompassDirection[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={48} height={58} viewBox="-24 -34 48 58">
        <SvgText
          x={0}
          y={-25}
          textAnchor="middle"
          fontFamily={fontFamilies.semiBold}
          fontSize={10}
          fill={colors.onSurfaceVariant}
        >
          {t('resorts.directions.N')}
        </SvgText>
        {SECTORS.map(({ direction, path }) => (
          <Path
            key={direction}
            d={path}
            fill={aspects.includes(direction) ? colors.primary : colors.outline}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}

export function ProblemList({ problems }: { problems: AvalancheProblem[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatScope = useScopeText();
  if (problems.length === 0) return null;

  function formatAspects(aspects: CompassDirection[]): string {
    if (aspects.length === DIRECTIONS.length) return t('resorts.safety.allAspects');
    return aspects.map((aspect) => t(`resorts.directions.${aspect}`)).join(', ');
  }

  return (
    <CardGroup>
      {problems.map((problem, index) => (
        <ListRow
          key={index}
          leading={<AspectRose aspects={problem.aspects} />}
          title={t(`resorts.safety.problems.${problem.type}`)}
          subtitle={capitalizeText(
            [formatAspects(problem.aspects), formatScope(problem)].filter(Boolean).join(' · '),
          )}
        />
      ))}
    </CardGroup>
  );
}
