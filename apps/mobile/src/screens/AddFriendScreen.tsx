import { USERNAME_MAX_LENGTH } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  BottomBar,
  Button,
  CardGroup,
  ListRow,
  Screen,
  ScrollContent,
  SectionLabel,
  StackHeader,
  TextField,
} from '../components/ui';
import { useAddFriend } from '../hooks/social/useAddFriend';
import { useUser } from '../hooks/useUser';

export function AddFriendScreen(): ReactElement {
  const { t } = useTranslation();
  const ownUsername = useUser()?.username ?? '';
  const form = useAddFriend();
  return (
    <Screen>
      <StackHeader title={t('social.friends.add')} />
      <ScrollContent>
        <TextField
          label={t('social.requests.username')}
          hint={t('social.requests.usernameHint')}
          error={form.errorMessage}
          value={form.username}
          onChangeText={form.setUsername}
          onSubmitEditing={form.submit}
          maxLength={USERNAME_MAX_LENGTH}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="send"
        />
        <SectionLabel title={t('social.requests.ownUsername')} />
        <CardGroup>
          <ListRow
            leading={<Avatar username={ownUsername} />}
            title={ownUsername}
            subtitle={t('social.requests.ownUsernameHint')}
          />
        </CardGroup>
      </ScrollContent>
      <BottomBar>
        <Button
          label={t('social.requests.send')}
          isLoading={form.isSending}
          onPress={form.submit}
          style={{ flex: 1 }}
        />
      </BottomBar>
    </Screen>
  );
}
