import { expect, test, type Phone } from '../harness';

const SOCIAL_ROUTE_PATTERN = /\/(friends|challenges)(\/[\w-]+)?$/;

function goBack(phone: Phone): Promise<void> {
  return phone.pressButton(phone.t('common.back'));
}

function pressRow(phone: Phone, text: string): Promise<void> {
  return phone.page.getByRole('button').filter({ hasText: text }).last().click();
}

async function captureText(phone: Phone, text: string, name: string): Promise<void> {
  await expect(phone.page.getByText(text).last()).toBeVisible();
  await phone.capture(name);
}

async function openChallengeForm(phone: Phone, username: string): Promise<void> {
  await phone.openLink('friends?section=friends');
  await phone.pressButton(phone.t('social.friends.challenge', { username }));
  await expect(phone.page.getByTestId('challenge-target')).toBeVisible();
}

test('friends', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ username: 'giulia', link: 'friends' });
  await expect(page.getByTestId('friend-marker-marco')).toBeVisible();
  await phone.capture('friends');

  await pressRow(phone, 'matteo_92');
  await phone.capture('friends-sheet');
  await pressRow(phone, t('social.friends.showOnMap'));
  await captureText(phone, t('social.map.title'), 'friends-map');

  await phone.advanceClock(31 * 60_000);
  await phone.setForeground(false);
  await phone.setForeground(true);
  await captureText(phone, t('social.map.emptyTitle'), 'friends-map-empty');
  await goBack(phone);

  await pressRow(phone, 'lukas');
  await pressRow(phone, t('social.friends.remove'));
  await phone.capture('friends-remove');
  await phone.pressButton(t('common.cancel'));

  await phone.setOnline(false);
  await phone.capture('friends-offline');
});

test('friends without location sharing', async ({ phone }) => {
  await phone.launch({ username: 'sofia', link: 'friends' });
  await captureText(phone, phone.t('social.friends.shareTitle'), 'friends-not-sharing');
});

test('a new account', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ link: 'friends' });
  await captureText(phone, t('social.signedOutTitle'), 'friends-signed-out');

  await phone.signIn('massimiliano_dellago');
  await captureText(phone, t('social.friends.emptyTitle'), 'friends-empty');
  await phone.openLink('friends?section=challenges');
  await captureText(phone, t('social.challenges.emptyTitle'), 'challenges-empty');
  await phone.pressButton(t('social.challenges.create'));
  await captureText(phone, t('social.newChallenge.noFriendsTitle'), 'new-challenge-no-friends');

  await phone.pressButton(t('social.friends.add'));
  await captureText(phone, t('social.requests.usernameHint'), 'add-friend');
  await page.getByRole('textbox').fill('giulietta');
  await phone.pressButton(t('social.requests.send'));
  await captureText(phone, t('social.errors.user_not_found'), 'add-friend-unknown');
  await page.getByRole('textbox').fill('giulia');
  await phone.pressButton(t('social.requests.send'));
  await phone.openLink('friends?section=friends');
  await captureText(phone, t('social.requests.outgoing'), 'friends-request-sent');

  await phone.openLink('challenges/3f2b8c1e-5a47-4d09-9c3e-7b1a2d4e6f80');
  await captureText(phone, t('social.challenges.missingTitle'), 'challenge-missing');

  await phone.signIn('giulia');
  await phone.openLink('friends?section=friends');
  await expect(page.getByText('massimiliano_dellago')).toBeVisible();
  await phone.scrollBy(150);
  await phone.capture('friends-long-username');
});

test('challenges', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ username: 'giulia', link: 'friends?section=challenges' });
  const cards = page.getByTestId('challenge-card');
  await expect(cards).toHaveCount(5);
  await phone.capture('challenges');
  await phone.scrollBy(2000);
  await phone.capture('challenges-finished');

  const cardsByState = {
    received: cards.nth(0),
    sent: cards.nth(1),
    won: cards.filter({ hasText: t('social.challenges.won') }),
    lost: cards.filter({ hasText: t('social.challenges.lost') }),
    expired: cards.filter({ hasText: t('social.challenges.expired') }),
  };
  for (const [name, card] of Object.entries(cardsByState)) {
    await card.click();
    await expect(page.getByText(t('social.challenges.sentAt'), { exact: true })).toBeVisible();
    await phone.capture(`challenge-${name}`);
    await goBack(phone);
  }
});

test('the challenge flow', async ({ phone }) => {
  const { t, page } = phone;
  await phone.launch({ username: 'giulia', settings: { areNotificationsAllowed: false } });
  await openChallengeForm(phone, 'lukas');
  await phone.capture('new-challenge');
  await phone.pressButton(t('social.newChallenge.send'));
  await captureText(phone, t('social.errors.challenge_already_open'), 'new-challenge-refused');

  await pressRow(phone, 'Kronplatz');
  await phone.capture('new-challenge-days');
  await phone.pressButton(t('common.close'));
  await page.getByRole('radio', { name: t('social.newChallenge.slopeTime') }).click();
  await phone.capture('new-challenge-slope');
  await page.getByRole('radio', { name: t('social.challenges.maxSpeed') }).click();

  await phone.setOnline(false);
  await phone.pressButton(t('social.newChallenge.send'));
  await captureText(phone, t('social.challenges.queuedHint'), 'challenges-queued');
  await phone.setOnline(true);
  await captureText(phone, t('social.challenges.rejected'), 'challenges-rejected');
});

test('the challenge flow without a day', async ({ phone }) => {
  await phone.launch({ username: 'marco', link: 'friends' });
  await phone.pressButton(phone.t('social.friends.challenge', { username: 'giulia' }));
  await captureText(phone, phone.t('social.newChallenge.noDaysTitle'), 'new-challenge-no-days');
});

test('loading and failure', async ({ phone }) => {
  const { t, page } = phone;
  phone.allowConsoleMessage(/Failed to load resource/);
  let releaseRequests = (): void => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(SOCIAL_ROUTE_PATTERN, (route) => release.then(() => route.abort()));

  await phone.launch({ username: 'giulia', link: 'friends' });
  await phone.capture('friends-loading');
  releaseRequests();
  await captureText(phone, t('common.errors.loadTitle'), 'friends-error');
  await phone.openLink('friends?section=challenges');
  await captureText(phone, t('common.errors.loadTitle'), 'challenges-error');
});
