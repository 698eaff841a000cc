import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { friendRequestSchema, type FriendRequest } from '@traccia/domain/social';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useSocialErrorMessages } from './useSocialErrorMessages';

const SERVER_ERROR_TYPE = 'server';

interface AddFriend {
  username: string;
  errorMessage: string | undefined;
  isSending: boolean;
  setUsername(username: string): void;
  submit(): void;
}

export function useAddFriend(): AddFriend {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { social } = useServices();
  const showToast = useToast();
  const { getErrorMessage } = useSocialErrorMessages();
  const { control, formState, handleSubmit, setError } = useForm<FriendRequest>({
    resolver: zodResolver(friendRequestSchema),
    defaultValues: { username: '' },
  });
  const { field, fieldState } = useController({ control, name: 'username' });

  async function sendRequest(request: FriendRequest): Promise<void> {
    try {
      const { user, status } = await social.friends.sendRequest(request);
      const messageKey = status === 'accepted' ? 'accepted' : 'sent';
      showToast(t(`social.requests.${messageKey}`, { username: user.username }), 'success');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setError('username', { type: SERVER_ERROR_TYPE, message: getErrorMessage(error) });
    }
  }

  const { error } = fieldState;
  return {
    username: field.value,
    errorMessage:
      error &&
      (error.type === SERVER_ERROR_TYPE ? error.message : t('social.requests.invalidUsername')),
    isSending: formState.isSubmitting,
    setUsername: field.onChange,
    submit: () => void handleSubmit(sendRequest)(),
  };
}
