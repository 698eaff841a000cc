import type { PublicUser } from '@traccia/domain/social';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSocialAction } from '../../hooks/social/useSocialAction';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useWindowSize } from '../../hooks/useWindowSize';
import { Avatar, IconButton, ListRow, Row } from '../ui';

export function IncomingRequestRow({ user: { id, username } }: { user: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const { social, platform } = useServices();
  const showToast = useToast();
  const action = useSocialAction();
  const { isNarrow } = useWindowSize();

  async function acceptRequest(): Promise<void> {
    await social.friends.acceptRequest(id);
    platform.haptics.play('success');
    showToast(t('social.requests.accepted', { username }), 'success');
  }

  return (
    <ListRow
      leading={isNarrow ? null : <Avatar username={username} />}
      title={username}
      isTitleTruncated
      subtitle={t('social.requests.incoming')}
      trailing={
        <Row>
          <IconButton
            icon="close"
            label={t('social.requests.decline', { username })}
            isDisabled={action.isPending}
            onPress={() => action.run(() => social.friends.declineRequest(id))}
          />
          <IconButton
            icon="checkmark"
            variant="primary"
            label={t('social.requests.accept', { username })}
            isDisabled={action.isPending}
            onPress={() => action.run(acceptRequest)}
          />
        </Row>
      }
    />
  );
}

export function OutgoingRequestRow({ user: { id, username } }: { user: PublicUser }): ReactElement {
  const { t } = useTranslation();
  const { social } = useServices();
  const action = useSocialAction();
  return (
    <ListRow
      leading={<Avatar username={username} />}
      title={username}
      isTitleTruncated
      subtitle={t('social.requests.outgoing')}
      trailing={
        <IconButton
          icon="close"
          label={t('social.requests.cancel', { username })}
          isDisabled={action.isPending}
          onPress={() => action.run(() => social.friends.cancelRequest(id))}
        />
      }
    />
  );
}
