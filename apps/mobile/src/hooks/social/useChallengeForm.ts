import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ChallengeMetric, Friend } from '@traccia/domain/social';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootStackParamList } from '../../navigation/routes';
import type { ChallengeDay, SessionResult } from '../../services/social/challengeDays';
import type { ChallengeDraft } from '../../services/social/ChallengeQueue';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useSocialErrorMessages } from './useSocialErrorMessages';

export interface ChallengeFormOptions {
  userId: string;
  friends: Friend[];
  /** The days with a result, latest first. At least one. */
  days: ChallengeDay[];
  params: RootStackParamList['NewChallenge'];
}

interface Selection {
  friendId?: string;
  localDate?: string;
  metric: ChallengeMetric;
  slopeId?: string | null;
}

interface ChallengeForm {
  friend: Friend | undefined;
  day: ChallengeDay;
  metric: ChallengeMetric;
  /** The day's results for `metric`. */
  results: SessionResult[];
  result: SessionResult | undefined;
  errorMessage: string | null;
  isSending: boolean;
  select(changes: Partial<Selection>): void;
  /** Does nothing without a friend and a result. */
  submit(): void;
}

export function useChallengeForm({
  userId,
  friends,
  days,
  params,
}: ChallengeFormOptions): ChallengeForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { social } = useServices();
  const showToast = useToast();
  const { getCodeMessage } = useSocialErrorMessages();
  const [selection, setSelection] = useState<Selection>({
    friendId: params?.friendId,
    localDate: days.find(({ sessionIds }) => sessionIds.includes(params?.sessionId ?? ''))
      ?.localDate,
    metric: 'maxSpeed',
  });

  const friend =
    friends.length === 1 ? friends[0] : friends.find(({ id }) => id === selection.friendId);
  const day = days.find(({ localDate }) => localDate === selection.localDate) ?? days[0]!;
  const results = day.results.filter(({ metric }) => metric === selection.metric);
  const result = results.find(({ slopeId }) => slopeId === selection.slopeId) ?? results[0];

  const submission = useMutation({
    mutationFn: (draft: ChallengeDraft) => social.challengeQueue.submit(draft),
    onSuccess: ({ status }, { friendUsername }) => {
      if (status === 'rejected') return;
      showToast(t(`social.newChallenge.${status}`, { username: friendUsername }), 'success');
      if (!navigation.isFocused()) return;
      navigation.navigate(
        'Tabs',
        { screen: 'Friends', params: { section: 'challenges' } },
        { pop: true },
      );
    },
  });

  return {
    friend,
    day,
    metric: selection.metric,
    results,
    result,
    errorMessage:
      submission.data?.status === 'rejected' ? getCodeMessage(submission.data.code) : null,
    isSending: submission.isPending,
    select: (changes) => {
      if (!submission.isPending) submission.reset();
      setSelection({ ...selection, ...changes });
    },
    submit: () => {
      if (!friend || !result) return;
      const { sessionId, metric, slopeId, slopeName, value } = result;
      const request = { friendId: friend.id, sessionId, metric, slopeId };
      submission.mutate({ userId, request, friendUsername: friend.username, slopeName, value });
    },
  };
}
