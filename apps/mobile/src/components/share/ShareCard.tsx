import type { Achievement, RecordMetric } from '@traccia/domain/journal';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, type TextProps, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { SHARE_CARD_SIZES, type ShareFormat } from '../../hooks/journal/useShareCard';
import { useFormatters } from '../../hooks/useFormatters';
import { fontFamilies, spacing } from '../../theme';
import { RouteOutlineDrawing } from '../journal/RouteOutlineDrawing';
import { Icon, Row } from '../ui';
import { shareCardColors } from './shareCardColors';

const STAT_ORDER: RecordMetric[] = ['verticalM', 'runCount', 'distanceM', 'maxSpeedKmh'];

const LAYOUTS = {
  story: { padding: 28, titleSize: 30, figureSize: 76, route: { width: 304, height: 310 } },
  square: { padding: 22, titleSize: 24, figureSize: 48, route: { width: 316, height: 140 } },
};

interface ShareCardProps {
  ref: Ref<View>;
  achievement: Achievement;
  format: ShareFormat;
}

/** The card is an image of a fixed size, so its text ignores the system's text size. */
function CardText({ style, ...props }: TextProps): ReactElement {
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.text, style]} {...props} />
  );
}

function Background({ width, height }: { width: number; height: number }): ReactElement {
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="shareCardBackground" x1={0} y1={0} x2={0.35} y2={0.85}>
          {shareCardColors.gradient.map((color, index, colors) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#shareCardBackground)" />
    </Svg>
  );
}

/** The route is drawn in SVG, because a captured map view is blank on Android. */
export function ShareCard({ ref, achievement, format }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatMetric = useMetricFormatter();
  const { localDate, resortName, stats, outline, recordMetric } = achievement;
  const size = SHARE_CARD_SIZES[format];
  const { padding, titleSize, figureSize, route } = LAYOUTS[format];
  const mainMetric = recordMetric ?? 'verticalM';
  const { value, unit } = formatMetric(mainMetric, stats[mainMetric]);

  return (
    <View
      ref={ref}
      collapsable={false}
      testID="share-card"
      style={[styles.card, size, { padding }]}
    >
      <Background {...size} />
      <View>
        <Row gap="md">
          <CardText adjustsFontSizeToFit style={[styles.title, { fontSize: titleSize }]}>
            {resortName ?? t('journal.unknownResort')}
          </CardText>
          <Row gap="xs">
            <Icon name="material:ski" size={18} tint={shareCardColors.text} />
            <CardText style={styles.brand}>Traccia</CardText>
          </Row>
        </Row>
        <CardText style={styles.muted}>{formatDate(localDate, 'dayMonthYear')}</CardText>
      </View>
      <View aria-hidden style={styles.route}>
        {outline.length > 0 ? (
          <RouteOutlineDrawing
            outline={outline}
            {...route}
            color={shareCardColors.text}
            strokeWidth={2}
          />
        ) : (
          <Icon
            name="material:image-filter-hdr"
            size={route.height * 0.6}
            tint={shareCardColors.mutedText}
          />
        )}
      </View>
      <View>
        {recordMetric && (
          <Row gap="xs">
            <Icon name="trophy" size={14} tint={shareCardColors.record} />
            <CardText style={[styles.label, styles.record]}>
              {t('journal.share.personalRecord')}
            </CardText>
          </Row>
        )}
        <CardText style={[styles.figure, { fontSize: figureSize }]}>
          {value}
          <CardText style={styles.muted}>
            {` ${mainMetric === 'verticalM' ? t('journal.heightUnitVertical', { unit }) : unit}`}
          </CardText>
        </CardText>
        <Row gap="xl" align="flex-start">
          {STAT_ORDER.filter((metric) => metric !== mainMetric).map((metric) => {
            const quantity = formatMetric(metric, stats[metric]);
            return (
              <View key={metric}>
                <CardText style={styles.label}>
                  {t(
                    metric === 'maxSpeedKmh'
                      ? 'journal.maxSpeedShort'
                      : `journal.metrics.${metric}`,
                  )}
                </CardText>
                <CardText style={styles.figure}>
                  {quantity.value}
                  {metric !== 'runCount' && (
                    <CardText style={styles.muted}>{` ${quantity.unit}`}</CardText>
                  )}
                </CardText>
              </View>
            );
          })}
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between' },
  text: { color: shareCardColors.text },
  title: { flex: 1, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  brand: { fontFamily: fontFamilies.bold, fontSize: 16 },
  muted: { fontFamily: fontFamilies.regular, fontSize: 14, color: shareCardColors.mutedText },
  route: { flex: 1, alignItems: 'center', justifyContent: 'center', marginVertical: spacing.xs },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: shareCardColors.mutedText,
  },
  record: { color: shareCardColors.record },
  figure: { fontFamily: fontFamilies.figure, fontSize: 28 },
});
