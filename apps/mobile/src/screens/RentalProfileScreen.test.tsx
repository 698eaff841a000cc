import { fireEvent, screen } from '@testing-library/react-native';
import { createNewSession } from '@traccia/dev/testing/journal/createNewSession';
import { TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { pressButton } from '@traccia/dev/testing/mobile/pressButton';
import { createRentalsApp, renderRentalsTab } from '@traccia/dev/testing/mobile/renderRentalsTab';
import { createTestProfile } from '@traccia/dev/testing/rentals';

function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

async function openNewProfile(app: TestApp) {
  await renderRentalsTab(app);
  await pressButton('Get my advice');
  await screen.findByText('New profile');
}

async function openSavedProfile(app: TestApp) {
  await renderRentalsTab(app);
  await pressButton(/^Intermediate · /);
  await pressButton('Edit You');
  await screen.findByText('Edit profile');
}

describe('a new profile', () => {
  it('accepts a decimal comma and returns to the advice', async () => {
    await openNewProfile(await createRentalsApp());

    fillFields({ Height: '1,80', Weight: '80,5', 'Shoe size (optional)': '43' });
    await pressButton('See my advice');

    expect(await screen.findByTestId('advice-card')).toHaveTextContent(
      /162–168 cm.*27\.5 estimate/,
    );
  });

  it('takes feet, inches and pounds in imperial units', async () => {
    const app = await createRentalsApp();
    app.services.settingsStore.setState({ units: 'imperial' });
    await openNewProfile(app);

    fillFields({ Height: '5', Inches: '10', Weight: '165' });
    await pressButton('See my advice');

    await screen.findByTestId('advice-card');
    expect(app.services.rentalStore.getState().profiles).toMatchObject([
      { heightCm: 177.8, weightKg: 74.8 },
    ]);
  });

  it('shows a message at an impossible value and keeps the others', async () => {
    await openNewProfile(await createRentalsApp());

    fillFields({ Height: '278', Weight: '80' });
    await pressButton('See my advice');

    expect(await screen.findByText('Enter 120 cm to 225 cm.')).toBeVisible();
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');
  });

  it('stays open when the phone cannot store it', async () => {
    const app = await createRentalsApp();
    await openNewProfile(app);
    app.platform.keyValueStorage.writeError = new Error('The disk is full');

    fillFields({ Height: '180', Weight: '80' });
    await pressButton('See my advice');

    expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('180');
  });

  it('keeps typed values when the user cancels going back', async () => {
    await openNewProfile(await createRentalsApp());
    fillFields({ Height: '180' });

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('180');
  });

  it('closes when the user confirms the discard', async () => {
    await openNewProfile(await createRentalsApp());
    fillFields({ Height: '180' });

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: 'Get my advice' })).toBeVisible();
  });

  it('applies the level that recorded runs suggest', async () => {
    const app = await createRentalsApp({ user: TEST_USER });
    await app.services.journal.saveSession(
      createNewSession(TEST_USER.id, { runCount: 15, maxSpeedKmh: 24 }),
    );
    await openNewProfile(app);

    await pressButton('Use');

    expect(await screen.findByRole('radio', { name: /^Beginner/ })).toBeChecked();
  });
});

describe('a saved profile', () => {
  it('updates the advice after an edit', async () => {
    await openSavedProfile(await createRentalsApp({ profiles: [createTestProfile()] }));

    fireEvent.press(screen.getByRole('radio', { name: 'Snowboard' }));
    await pressButton('Save');

    expect(await screen.findByText('All-mountain snowboard')).toBeVisible();
  });

  it('is deleted after a confirmation', async () => {
    await openSavedProfile(await createRentalsApp({ profiles: [createTestProfile()] }));

    await pressButton('Delete profile');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Get my advice' })).toBeVisible();
  });
});
