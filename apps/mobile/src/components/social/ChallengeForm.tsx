import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChallengeForm, type ChallengeFormOptions } from '../../hooks/social/useChallengeForm';
import { useChallengeFormatters } from '../../hooks/social/useChallengeFormatters';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../i18n/dateFormatters';
import { spacing } from '../../theme';
import {
  Avatar,
  BottomBar,
  Button,
  Card,
  CardGroup,
  Figure,
  Notice,
  ScrollContent,
  SegmentedControl,
  Text,
} from '../ui';
import { PickerRow } from './PickerRow';
import { SafetyNotice } from './SafetyNotice';

interface ChallengeFormProps extends ChallengeFormOptions {
  notice: string | null;
}

export function ChallengeForm({ notice, ...options }: ChallengeFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatSubject, formatValue } = useChallengeFormatters();
  const form = useChallengeForm(options);
  const { friend, result } = form;

  const friendOptions = options.friends.map(({ id, username }) => ({
    value: id,
    title: username,
    leading: <Avatar username={username} size={38} />,
  }));
  const dayOptions = options.days.map(({ localDate, resortName, results }) => {
    const speed = results.find(({ metric }) => metric === 'maxSpeed');
    const speedText = speed && formatValue('maxSpeed', speed.value).text;
    return {
      value: localDate,
      title: capitalizeText(formatDate(localDate, 'dayMonthYear')),
      subtitle: [resortName, speedText].filter(Boolean).join(' · '),
    };
  });
  const slopeOptions = form.results.map(({ metric, slopeId, slopeName, value }) => ({
    value: slopeId,
    title: slopeName ?? t('common.unnamedSlope'),
    subtitle: formatValue(metric, value).text,
  }));

  return (
    <>
      <ScrollContent>
        {notice && <Notice message={notice} />}
        <SegmentedControl
          label={t('social.newChallenge.metric')}
          options={[
            { value: 'maxSpeed', label: t('social.challenges.maxSpeed') },
            { value: 'slopeTime', label: t('social.newChallenge.slopeTime') },
          ]}
          value={form.metric}
          onChange={(metric) => form.select({ metric })}
        />
        {result ? (
          <Card tone="primary" style={styles.target}>
            <Text variant="label" color="onSurface" align="center">
              {formatSubject(result)}
            </Text>
            <Figure
              {...formatValue(result.metric, result.value)}
              size={72}
              color="primary"
              testID="challenge-target"
            />
            <Text variant="secondary" color="onSurface" align="center">
              {friend
                ? t('social.newChallenge.target', { username: friend.username })
                : t('social.newChallenge.targetWithoutFriend')}
            </Text>
          </Card>
        ) : (
          <Notice
            tone="neutral"
            icon="timer-outline"
            message={t('social.newChallenge.noSlopeTime')}
          />
        )}
        <CardGroup>
          <PickerRow
            label={t('social.newChallenge.friend')}
            icon="person"
            placeholder={t('social.newChallenge.chooseFriend')}
            options={friendOptions}
            value={friend?.id}
            onChange={(friendId) => form.select({ friendId })}
          />
          <PickerRow
            label={t('social.newChallenge.day')}
            icon="calendar"
            options={dayOptions}
            value={form.day.localDate}
            onChange={(localDate) => form.select({ localDate })}
          />
          {result?.metric === 'slopeTime' && (
            <PickerRow
              label={t('social.newChallenge.slope')}
              icon="material:ski"
              options={slopeOptions}
              value={result.slopeId}
              onChange={(slopeId) => form.select({ slopeId })}
            />
          )}
        </CardGroup>
        <SafetyNotice />
      </ScrollContent>
      <BottomBar>
        <View style={styles.actions}>
          {form.errorMessage && <Notice tone="error" message={form.errorMessage} />}
          <Button
            label={t('social.newChallenge.send')}
            icon="flash"
            isDisabled={!friend || !result}
            isLoading={form.isSending}
            onPress={form.submit}
          />
        </View>
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  actions: { flex: 1, gap: spacing.sm },
});
