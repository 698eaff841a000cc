import type { Achievement, RecordMetric } from '@traccia/domain/journal';
import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, Text, type TextProps, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useMetricFormatter } from '../../hooks/journal/useMetricFormatter';
import { SHARE_CARD_SIZES, type ShareFormat } from '../../hooks/journal/useShareCard';
import { useFormatters } from '../../hooks/useFormatters';
import { fontFamilies, spacing } from '../../theme';
import { RouteOutlineDrawing } from '../journal/RouteOutlineDrawing';
import { Icon, Row } from '../ui';
import { shareCardColors } from './shareCardColors';

const STAT_ORDER: RecordMetric[] = ['verticalM', 'runCount', 'distanceM', 'maxSpeedKmh'];

const LONG_TITLE_LENGTH = 22;
const LONG_TITLE_SIZE = 17;

const LAYOUTS = {
  story: { padding: 28, gap: spacing.xl, titleSize: 30, figureSize: 76 },
  square: { padding: 22, gap: spacing.md, titleSize: 24, figureSize: 48 },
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

/** Fills the space between the texts. It is SVG, because a captured map view is blank on Android. */
function RouteArea({ outline }: Pick<Achievement, 'outline'>): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      aria-hidden
      style={styles.routeArea}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <View style={styles.route}>
        {outline.length === 0 && (
          <Icon name="material:image-filter-hdr" size={96} tint={shareCardColors.mutedText} />
        )}
        {outline.length > 0 && layout && (
          <RouteOutlineDrawing
            outline={outline}
            width={layout.width}
            height={layout.height}
            color={shareCardColors.text}
            strokeWidth={2.5}
          />
        )}
      </View>
    </View>
  );
}

export function ShareCard({ ref, achievement, format }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatMetric = useMetricFormatter();
  const { localDate, resortName, stats, outline, recordMetric } = achievement;
  const size = SHARE_CARD_SIZES[format];
  const { padding, gap, titleSize, figureSize } = LAYOUTS[format];
  const title = resortName ?? t('journal.unknownResort');
  const mainMetric = recordMetric ?? 'verticalM';
  const { value, unit } = formatMetric(mainMetric, stats[mainMetric]);

  return (
    <View ref={ref} collapsable={false} testID="share-card" style={[size, { padding, gap }]}>
      <Background {...size} />
      <View>
        <Row gap="md">
          <CardText
            numberOfLines={3}
            adjustsFontSizeToFit
            style={[
              styles.title,
              { fontSize: title.length > LONG_TITLE_LENGTH ? LONG_TITLE_SIZE : titleSize },
            ]}
          >
            {title}
          </CardText>
          <Row gap="xs">
            <Icon name="material:ski" size={18} tint={shareCardColors.text} />
            <CardText style={styles.brand}>Traccia</CardText>
          </Row>
        </Row>
        <CardText style={styles.muted}>{formatDate(localDate, 'dayMonthYear')}</CardText>
      </View>
      <RouteArea outline={outline} />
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
            {` ${mainMetric === 'verticalM' ? `${unit} ${t('journal.verticalSuffix')}` : unit}`}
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
  text: { color: shareCardColors.text },
  title: { flex: 1, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  brand: { fontFamily: fontFamilies.bold, fontSize: 16 },
  muted: { fontFamily: fontFamilies.regular, fontSize: 14, color: shareCardColors.mutedText },
  routeArea: { flex: 1 },
  route: { position: 'absolute', alignSelf: 'center', height: '100%', justifyContent: 'center' },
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
