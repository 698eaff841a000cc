import { useNavigation } from '@react-navigation/native';
import type { User } from '@traccia/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getCountryName } from '../../i18n/countries';
import { Avatar, CardGroup, ListRow, TintedIcon } from '../ui';

const AVATAR_SIZE = 52;

export function ProfileCard({ user }: { user: User | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, formatDate } = useFormatters();
  return (
    <CardGroup>
      {user ? (
        <ListRow
          leading={<Avatar username={user.username} size={AVATAR_SIZE} />}
          title={user.username}
          subtitle={t('settings.memberSince', {
            country: getCountryName(user.countryCode, language),
            year: formatDate(Date.parse(user.createdAt), 'year'),
          })}
          onPress={() => navigation.navigate('Profile')}
        />
      ) : (
        <ListRow
          leading={<TintedIcon name="person" size={AVATAR_SIZE} />}
          title={t('account.signIn')}
          subtitle={t('settings.signInHint')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </CardGroup>
  );
}
