import type { Bulletin } from '@traccia/domain/conditions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { TOUCH_TARGET_SIZE } from '../../../theme';
import { Icon, Text, Touchable } from '../../ui';

const COLLAPSED_LINE_COUNT = 4;
/** Shorter text is always shown whole. */
const COLLAPSIBLE_TEXT_LENGTH = 240;

/** The official wording, unchanged, with its dates and source. */
export function BulletinText({
  bulletin,
  timeZone,
}: {
  bulletin: Bulletin;
  timeZone: string;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const openUrl = useOpenUrl();
  const [isExpanded, setIsExpanded] = useState(false);
  const { headline, text, sourceName, sourceUrl } = bulletin;
  const isCollapsible = text.length > COLLAPSIBLE_TEXT_LENGTH;
  const source = t('resorts.safety.source', { name: sourceName });

  return (
    <>
      {headline !== '' && <Text variant="bodyStrong">{headline}</Text>}
      {text !== '' && (
        <View>
          <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
            {text}
          </Text>
          {isCollapsible && (
            <Touchable onPress={() => setIsExpanded(!isExpanded)} style={styles.link}>
              <Text variant="secondaryStrong" color="primary">
                {t(isExpanded ? 'resorts.safety.readLess' : 'resorts.safety.readMore')}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      <View>
        <Text variant="secondary">
          {t('resorts.safety.validity', {
            issued: formatDateTime(Date.parse(bulletin.issuedAt), timeZone),
            until: formatDateTime(Date.parse(bulletin.validUntil), timeZone),
          })}
        </Text>
        {sourceUrl === null ? (
          <Text variant="secondary">{source}</Text>
        ) : (
          <Touchable role="link" onPress={() => openUrl(sourceUrl)} style={styles.link}>
            <Text variant="secondary" color="primary" style={styles.source}>
              {source}
            </Text>
            <Icon name="open-outline" size={14} color="primary" />
          </Touchable>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    marginBottom: -10,
  },
  source: { flexShrink: 1 },
});
