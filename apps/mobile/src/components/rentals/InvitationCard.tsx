import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button, Card, Row, Text } from '../ui';
import { BoardIllustration } from './BoardIllustration';

interface InvitationCardProps {
  actionLabel: string;
  onPress(): void;
}

/** Takes the place of the advice while nobody is renting. */
export function InvitationCard({ actionLabel, onPress }: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card tone="primary">
      <Row>
        <View style={styles.texts}>
          <Text variant="label" color="primary">
            {t('rentals.invitation.label')}
          </Text>
          <Text variant="subtitle" role="heading">
            {t('rentals.invitation.title')}
          </Text>
          <Text>{t('rentals.invitation.message')}</Text>
        </View>
        <BoardIllustration discipline="ski" type="allMountain" />
      </Row>
      <Button label={actionLabel} size="small" onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: spacing.xs } });
