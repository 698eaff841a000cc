import { expect, test, type Phone } from './harness';
import { saveRecording, startRecording, stopRecording } from './harness/recording';

async function waitForNotification(phone: Phone, title: string): Promise<string> {
  const findNotification = async () =>
    (await phone.getOutput()).notifications.find((notification) => notification.title === title);
  await expect.poll(findNotification).toBeDefined();
  return (await findNotification())!.url.replace('traccia://', '');
}

async function returnToApp(phone: Phone): Promise<void> {
  await phone.setForeground(false);
  await phone.setForeground(true);
}

test('acceptance check 9: 65 km/h wins a challenge of 62 km/h', async ({ createPhone }) => {
  const anna = await createPhone();
  const bruno = await createPhone();
  await anna.launch({ username: 'anna_a', link: 'friends' });
  await bruno.launch({ username: 'bruno_b' });

  await anna.page.getByRole('button', { name: 'Add a friend' }).first().click();
  await anna.page.getByRole('textbox', { name: 'Friend’s username' }).fill('bruno_b');
  await anna.pressButton('Send request');
  await expect(anna.page.getByText('Waiting for an answer')).toBeVisible();
  await bruno.openTab('Friends');
  await bruno.pressButton('Accept anna_a');
  await expect(bruno.page.getByRole('button', { name: 'Challenge anna_a' })).toBeVisible();

  await startRecording(anna);
  await anna.playSampleDay({ runCount: 1, maxSpeedKmh: 62 });
  await stopRecording(anna);
  await anna.pressButton('Challenge a friend');
  await expect(anna.page.getByTestId('challenge-target')).toHaveText('62 km/h');
  await anna.pressButton('Send challenge');
  await expect(anna.page.getByTestId('challenge-card')).toContainText('7 days left');

  await returnToApp(bruno);
  await bruno.openLink(await waitForNotification(bruno, 'anna_a challenged you'));
  await bruno.pressButton('Record a day');
  await startRecording(bruno);
  await bruno.playSampleDay({ runCount: 1, maxSpeedKmh: 65 });
  await stopRecording(bruno);
  await saveRecording(bruno);

  await bruno.openLink(await waitForNotification(bruno, 'Challenge won'));
  await expect(bruno.page.getByText('You beat anna_a')).toBeVisible();
  await expect(bruno.page.getByRole('group', { name: 'You: 65 km/h' })).toBeVisible();

  await returnToApp(anna);
  await waitForNotification(anna, 'Challenge lost');
  await expect(anna.page.getByTestId('challenge-card')).toContainText('Lost');
  await expect(anna.page.getByRole('group', { name: 'bruno_b: 65 km/h' })).toBeVisible();
});

test('a friend who records appears on the map', async ({ createPhone }) => {
  const lukas = await createPhone();
  await lukas.launch({ username: 'lukas' });
  await startRecording(lukas);
  await lukas.playSampleDay({ resortId: 'zoncolan', runCount: 1 });

  const giulia = await createPhone();
  await giulia.launch({ username: 'giulia', link: 'friends' });

  await expect(giulia.page.getByTestId('friend-marker-lukas')).toBeVisible();
  await expect(giulia.page.getByText(/^Zoncolan · (just now|\d min ago)$/)).toBeVisible();
});
