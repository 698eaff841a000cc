import { expect, test, type Phone } from './harness';
import { deleteOpenDay, getDayRows, openLatestDay } from './harness/journal';
import { saveRecording, startRecording, stopRecording } from './harness/recording';

async function joinTrophy(phone: Phone): Promise<void> {
  await phone.launch({ username: 'nuovo', link: 'trophy' });
  await phone.pressButton('Join the Trophy');
  await expect(phone.page.getByTestId('pin-total')).toHaveText('0 pins');
}

async function recordDay(phone: Phone, verticalM: number): Promise<void> {
  await startRecording(phone);
  await phone.playSampleDay({ verticalM, intervalS: 3 });
  await stopRecording(phone);
}

test('acceptance check 10: 3,200 m of vertical raise the pin total by 8', async ({ phone }) => {
  await joinTrophy(phone);
  await recordDay(phone, 3200);
  await expect(phone.page.getByTestId('day-pins')).toContainText('+8');

  await saveRecording(phone);

  await phone.openTab('Trophy');
  await expect(phone.page.getByTestId('pin-total')).toHaveText('8 pins');
});

test("acceptance check 12: deleting a day removes the day's pins", async ({ phone }) => {
  await joinTrophy(phone);
  await recordDay(phone, 1500);
  await saveRecording(phone);
  await phone.openTab('Trophy');
  await expect(phone.page.getByTestId('pin-total')).toHaveText('6 pins');
  await openLatestDay(phone);

  await deleteOpenDay(phone);

  await expect(getDayRows(phone)).toHaveCount(0);
  await phone.openTab('Trophy');
  await expect(phone.page.getByTestId('pin-total')).toHaveText('0 pins');
});
