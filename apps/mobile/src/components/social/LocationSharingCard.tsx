import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocialAction } from '../../hooks/social/useSocialAction';
import { useServices } from '../../hooks/useServices';
import { Button, Card, Row, Text, TintedIcon } from '../ui';

/** Explains location sharing and turns it on. Settings turns it off. */
export function LocationSharingCard(): ReactElement {
  const { t } = useTranslation();
  const { account } = useServices();
  const action = useSocialAction();
  return (
    <Card>
      <Row gap="md">
        <TintedIcon name="location" tone="success" />
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {t('social.friends.shareTitle')}
        </Text>
      </Row>
      <Text variant="secondary">{t('social.friends.shareMessage')}</Text>
      <Button
        label={t('social.friends.shareAction')}
        variant="secondary"
        size="small"
        isLoading={action.isPending}
        onPress={() => action.run(() => account.updateUser({ shareLocation: true }))}
      />
    </Card>
  );
}
