import { expect, test } from './harness';

test('a signed-out skier goes from the form to directions', async ({ phone }) => {
  const { page } = phone;
  await phone.launch();
  await page.getByRole('button', { name: /^Kronplatz/ }).click();
  await page.getByRole('tab', { name: 'Rentals' }).click();

  await phone.pressButton('Get my advice');
  await page.getByRole('textbox', { name: 'Height' }).fill('1,78');
  await page.getByRole('textbox', { name: 'Weight' }).fill('68,5');
  await page.getByRole('textbox', { name: 'Shoe size' }).fill('43');
  await page.getByRole('radio', { name: /^Advanced/ }).click();
  await page.getByRole('radio', { name: /^A bit of everything/ }).click();
  await phone.pressButton('One day more');
  await phone.pressButton('One day more');
  await phone.pressButton('See my advice');

  await expect(page.getByTestId('advice-card')).toContainText('168–174 cm');
  await expect(page.getByTestId('advice-card')).toContainText('A little wider');

  await page.getByRole('button', { name: /Best match/ }).click();
  await expect(page.getByRole('dialog')).toContainText('All-mountain skis + poles');
  await phone.pressButton('Directions');

  await expect
    .poll(async () => (await phone.getOutput()).openedUrls)
    .toEqual([expect.stringMatching(/^https:\/\/maps\.apple\.com\/\?daddr=46\.\d+,1[12]\.\d+$/)]);
});
