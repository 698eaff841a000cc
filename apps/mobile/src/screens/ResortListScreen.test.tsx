import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { renderApp } from '@traccia/dev/testing/mobile/renderApp';
import { createResort } from '@traccia/dev/testing/mobile/resortContent';

async function renderList(resorts) {
  const app = await createTestApp();
  app.api.respond('GET /resorts', resorts);
  await renderApp(app);
  await screen.findByText(resorts[0].name);
  return app;
}

function getResortIds() {
  return screen.getAllByTestId(/^resort-/).map(({ props }) => props.testID);
}

describe('Resort list', () => {
  it('moves a favourite to the top', async () => {
    await renderList([createResort('bormio'), createResort('livigno')]);

    fireEvent.press(screen.getByLabelText('Add Livigno to favourites'));

    await waitFor(() => expect(getResortIds()).toEqual(['resort-livigno', 'resort-bormio']));
  });

  it('requests every tab of a new favourite', async () => {
    const { api } = await renderList([createResort('livigno')]);

    fireEvent.press(screen.getByLabelText('Add Livigno to favourites'));

    await waitFor(() =>
      expect(api.requests.map(({ path }) => path.replace('/resorts/livigno/', ''))).toEqual(
        expect.arrayContaining([
          'trail-map',
          'weather?point=base',
          'weather?point=summit',
          'snow',
          'cameras',
          'bulletins',
          'rentals',
        ]),
      ),
    );
  });

  it('finds a resort by another name without its accent', async () => {
    await renderList([
      createResort('bormio'),
      createResort('val-gardena', { otherNames: ['Gröden'] }),
    ]);

    fireEvent.changeText(screen.getByLabelText('Search resort or valley'), 'groden');

    expect(getResortIds()).toEqual(['resort-val-gardena']);
  });

  it('does not count lifts as open from a status that is two days old', async () => {
    await renderList([createResort('bormio', { statusUpdatedAt: '2026-01-15T08:00:00.000Z' })]);

    expect(screen.getByText('8 lifts · status unknown')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    const app = await createTestApp();
    app.api.respondWithError('GET /resorts', 500, 'internal_error');
    await renderApp(app);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    app.api.respond('GET /resorts', [createResort('bormio')]);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Bormio')).toBeOnTheScreen();
  });
});
