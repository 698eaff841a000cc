import { expect, type Phone, test } from '../harness';

function pressRow(phone: Phone, name: string) {
  return phone.page.getByRole('button', { name }).last().click();
}

test('sign in', async ({ phone }) => {
  const { page, t } = phone;
  await phone.launch({ link: 'settings' });
  await phone.capture('settings-signed-out');
  await pressRow(phone, t('account.signIn'));
  await phone.capture('sign-in');

  await page.getByRole('radio', { name: t('account.createAccount') }).click();
  await page.getByLabel(t('account.username')).fill('a');
  await phone.pressButton(t('account.sendCode'));
  await phone.capture('sign-up-invalid');

  await page.getByLabel(t('account.username')).fill('anna_neve');
  await page.getByLabel(t('account.email')).fill('anna@example.com');
  await page.getByRole('button', { name: /^(Ital|United|Regno)/ }).click();
  await phone.capture('sign-up-country');
  await phone.pressButton(t('common.close'));

  await phone.setOnline(false);
  await phone.pressButton(t('account.sendCode'));
  await phone.capture('sign-up-offline');

  await phone.setOnline(true);
  await phone.pressButton(t('common.retry'));
  await page.getByLabel(t('account.code')).fill('000000');
  await phone.pressButton(t('account.confirm'));
  await expect(page.getByText(t('account.errors.invalid_code'))).toBeVisible();
  await phone.capture('sign-in-code');
});

test('settings', async ({ phone }) => {
  const { t } = phone;
  await phone.launch({ username: 'giulia', link: 'settings' });
  await phone.capture('settings');

  for (const row of ['notifications', 'display', 'attribution'] as const) {
    await pressRow(phone, t(`settings.${row}`));
    await phone.capture(`settings-${row}`);
    await phone.pressButton(t('common.close'));
  }
  for (const row of ['signOut', 'deleteAccount'] as const) {
    await pressRow(phone, t(`settings.${row}`));
    await phone.capture(`settings-${row}`);
    await phone.pressButton(t('common.cancel'));
  }
  await pressRow(phone, 'giulia');
  await phone.capture('settings-profile');
});
