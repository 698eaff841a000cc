import { expect, test } from './harness';

test('a skier creates an account with the emailed code and returns to the prior screen', async ({
  phone,
  api,
}) => {
  const { page } = phone;
  await phone.launch({ link: 'settings' });
  await page.getByRole('button', { name: /^Sign in/ }).click();
  await page.getByRole('radio', { name: 'Create account' }).click();
  await page.getByLabel('Username').fill('anna_neve');
  await page.getByLabel('Email').fill('anna@example.com');
  await phone.pressButton('Send code');
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.getByLabel('Six-digit code').fill(api.inbox[0].code);
  await phone.pressButton('Confirm');

  await expect(page.getByRole('button', { name: /^anna_neve Italy/ })).toBeVisible();
});

test('deleting the account removes the user and the journal on the phone', async ({
  phone,
  api,
}) => {
  const { page } = phone;
  await phone.launch({ username: 'giulia', link: 'settings' });
  const { db } = api.dependencies;
  const { id } = await db
    .selectFrom('users')
    .select('id')
    .where('username', '=', 'giulia')
    .executeTakeFirstOrThrow();
  const countLocalSessions = () =>
    phone.evaluate(
      async ({ services }, userId) => (await services.journal.listSessions(userId)).length,
      id,
    );
  await expect.poll(countLocalSessions).toBeGreaterThan(0);

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete everything');

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await db.selectFrom('users').select('id').where('id', '=', id).execute()).toEqual([]);
  expect(await countLocalSessions()).toBe(0);
});
