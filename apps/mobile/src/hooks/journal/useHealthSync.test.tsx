import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestApp, TEST_USER, type TestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { ServicesContext } from '../useServices';
import { useHealthSync } from './useHealthSync';

function setSwitch({ services }: TestApp, isOn: boolean) {
  const { result } = renderHook(useHealthSync, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryCache.client}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  act(() => result.current.setIsOn(isOn));
  return result;
}

describe('useHealthSync', () => {
  it('turns on once access is granted and the account is updated', async () => {
    const app = await createTestApp({ user: TEST_USER });
    app.api.respond('PATCH /me', { ...TEST_USER, healthSync: true });

    const result = setSwitch(app, true);

    await waitFor(() => expect(result.current).toMatchObject({ isOn: true, isPending: false }));
    expect(app.api.getRequests('PATCH /me')).toMatchObject([{ body: { healthSync: true } }]);
  });

  it.each(['denied', 'unavailable'] as const)('stays off when access is %s', async (access) => {
    const app = await createTestApp({ user: TEST_USER });
    app.platform.healthStore.access = access;

    const result = setSwitch(app, true);

    await waitFor(() => expect(result.current).toMatchObject({ isOn: false, failure: access }));
  });

  it('stays off when the account cannot be updated', async () => {
    const result = setSwitch(await createTestApp({ user: TEST_USER }), true);

    await waitFor(() =>
      expect(result.current).toMatchObject({ isOn: false, failure: 'saveFailed' }),
    );
  });

  it('turns off without needing access', async () => {
    const app = await createTestApp({ user: { ...TEST_USER, healthSync: true } });
    app.platform.healthStore.access = 'denied';
    app.api.respond('PATCH /me', TEST_USER);

    const result = setSwitch(app, false);

    await waitFor(() =>
      expect(result.current).toMatchObject({ isOn: false, isPending: false, failure: null }),
    );
  });
});
