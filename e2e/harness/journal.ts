import { expect, type Locator } from '@playwright/test';
import type { NewSession } from '@traccia/mobile/src/services/journal';
import { createNewSession } from '../../dev/testing/journal/createNewSession';
import type { Phone } from './Phone';

/** Saves a generated session straight into the signed-in user's journal. */
export async function saveGeneratedSession(
  phone: Phone,
  options: Parameters<typeof createNewSession>[1],
): Promise<NewSession> {
  const userId = await phone.evaluate(({ services }) => services.accountStore.getState().user!.id);
  const session = createNewSession(userId, options);
  await phone.evaluate(
    ({ services }, json) => services.journal.saveSession(JSON.parse(json)),
    JSON.stringify(session),
  );
  return session;
}

/** Resolves once the phone and the server have exchanged everything. */
export function synchronizeJournal(phone: Phone): Promise<void> {
  return phone.evaluate(({ services }) => services.journalSync.synchronize());
}

export function getDayRows(phone: Phone): Locator {
  return phone.page.getByTestId('day-row');
}

/** Opens the journal's latest day and waits for its route. */
export async function openLatestDay(phone: Phone): Promise<void> {
  await phone.openTab('Journal');
  await getDayRows(phone).first().click();
  await expect(
    phone.page.getByRole('button', { name: phone.t('journal.day.replay') }),
  ).toBeEnabled();
}

export async function deleteOpenDay(phone: Phone): Promise<void> {
  await phone.pressButton(phone.t('journal.day.options'));
  await phone.pressButton(phone.t('journal.day.delete'));
  await phone.pressButton(phone.t('common.delete'));
  await expect(phone.page.getByText(phone.t('journal.day.deleted'))).toBeVisible();
}
