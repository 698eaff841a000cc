import { expect, test, type Phone } from './harness';
import { chooseFiles, createGpxFile, seekReplay } from './harness/gpx';

async function importDay(phone: Phone): Promise<void> {
  await phone.launch({ username: 'nuovo', link: 'import' });
  await chooseFiles(phone, 'Choose GPX files', [await createGpxFile(phone, '2025-02-15')]);
  await expect(phone.page.getByText('1 day added')).toBeVisible();
}

test('an imported day reaches the server as one that earns no pins', async ({ phone, api }) => {
  await importDay(phone);

  await expect
    .poll(() =>
      api.dependencies.db
        .selectFrom('sessions')
        .select(['resortId', 'ineligibleReason'])
        .where('source', '=', 'imported')
        .execute(),
    )
    .toEqual([{ resortId: 'zoncolan', ineligibleReason: 'imported' }]);
});

test('dragging over the speed graph moves the replay', async ({ phone }) => {
  await importDay(phone);
  await phone.openLink('days/2025-02-15/replay');
  await seekReplay(phone, 0.1);
  const slider = phone.page.getByRole('slider');
  const { x, y, width } = (await slider.boundingBox())!;

  await phone.page.mouse.down();
  await phone.page.mouse.move(x + width * 0.95, y, { steps: 5 });
  await phone.page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuenow', '95');
  await expect(phone.page.getByText('Run 3 of 3')).toBeVisible();
});
