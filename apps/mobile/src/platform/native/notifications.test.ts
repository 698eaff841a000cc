import * as BackgroundTask from 'expo-background-task';
import * as ExpoNotifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { createNativeNotifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const library = jest.mocked(ExpoNotifications);

function createPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
}

function createResponse(data: Record<string, unknown>) {
  return {
    notification: { request: { content: { data } } },
  } as ExpoNotifications.NotificationResponse;
}

function emitTap(data: Record<string, unknown>) {
  library.addNotificationResponseReceivedListener.mock.calls[0]![0](createResponse(data));
}

function runBackgroundTask() {
  const [taskName, executor] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
  return executor({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(BackgroundTask.registerTaskAsync).mockResolvedValue();
});

describe('requestAccess', () => {
  it('creates the Android channel before it prompts', async () => {
    library.getPermissionsAsync.mockResolvedValue(createPermission(false, true));
    library.requestPermissionsAsync.mockResolvedValue(createPermission(true, true));

    await createNativeNotifications().requestAccess();

    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
    );
  });

  it.each([true, false])('resolves %s as answered in the prompt', async (granted) => {
    library.getPermissionsAsync.mockResolvedValue(createPermission(false, true));
    library.requestPermissionsAsync.mockResolvedValue(createPermission(granted, false));

    await expect(createNativeNotifications().requestAccess()).resolves.toBe(granted);
  });

  it('does not prompt after a permanent refusal', async () => {
    library.getPermissionsAsync.mockResolvedValue(createPermission(false, false));

    await expect(createNativeNotifications().requestAccess()).resolves.toBe(false);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('hasAccess', () => {
  it('reads an undetermined permission without a prompt', async () => {
    library.getPermissionsAsync.mockResolvedValue(createPermission(false, true));

    await expect(createNativeNotifications().hasAccess()).resolves.toBe(false);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('show', () => {
  it('schedules an immediate notification under its id', async () => {
    await createNativeNotifications().show({ id: 'a', title: 'T', body: 'B', url: 'traccia://x' });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'a',
      content: { title: 'T', body: 'B', sound: true, data: { url: 'traccia://x' } },
      trigger: { channelId: 'default' },
    });
  });

  it('shows a banner in the foreground', async () => {
    createNativeNotifications();
    const handler = library.setNotificationHandler.mock.calls[0]![0]!;

    const behavior = await handler.handleNotification(createResponse({}).notification);

    expect(behavior.shouldShowBanner).toBe(true);
  });
});

describe('subscribeToTaps', () => {
  it('reports the url of a tapped notification', () => {
    const listener = jest.fn();
    createNativeNotifications().subscribeToTaps(listener);

    emitTap({ url: 'traccia://friends' });

    expect(listener.mock.calls).toEqual([['traccia://friends']]);
  });

  it('ignores a notification without a url', () => {
    const listener = jest.fn();
    createNativeNotifications().subscribeToTaps(listener);

    emitTap({});

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app and clears it', () => {
    const listener = jest.fn();
    library.getLastNotificationResponse.mockReturnValue(createResponse({ url: 'traccia://track' }));

    createNativeNotifications().subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['traccia://track']]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('removes the library listener on unsubscribe', () => {
    const remove = jest.fn();
    library.addNotificationResponseReceivedListener.mockReturnValue({ remove });

    createNativeNotifications().subscribeToTaps(jest.fn())();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('setBackgroundHandler', () => {
  it('registers the defined task with a 15 minute interval', () => {
    createNativeNotifications().setBackgroundHandler(async () => {});

    const [taskName] = jest.mocked(TaskManager.defineTask).mock.calls[0]!;
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, {
      minimumInterval: 15,
    });
  });

  it('reports Success when the handler resolves', async () => {
    createNativeNotifications().setBackgroundHandler(async () => {});

    await expect(runBackgroundTask()).resolves.toBe(BackgroundTask.BackgroundTaskResult.Success);
  });

  it('reports Failed when the handler rejects', async () => {
    createNativeNotifications().setBackgroundHandler(() => Promise.reject(new Error('offline')));

    await expect(runBackgroundTask()).resolves.toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });
});
