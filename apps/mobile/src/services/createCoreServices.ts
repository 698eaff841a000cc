import type { PlatformServices } from '../platform/PlatformServices';
import { createAccountStore, type AccountStore } from '../store/accountStore';
import { createSettingsStore, type SettingsStore } from '../store/settingsStore';
import { createToastStore, type ToastStore } from '../store/toastStore';
import { AccountService } from './account/AccountService';
import type { ApiClient } from './api/ApiClient';
import { QueryCache } from './api/QueryCache';
import { createLocalization, type Localization } from './localization';
import { TrailMapCache } from './trailMapCache';

/** What every feature's services build on. */
export interface CoreServices extends Localization {
  platform: PlatformServices;
  settingsStore: SettingsStore;
  accountStore: AccountStore;
  toastStore: ToastStore;
  account: AccountService;
  api: ApiClient;
  queryCache: QueryCache;
  trailMapCache: TrailMapCache;
  /** Resolves when the stored settings and user have been read. It never rejects. */
  restored: Promise<unknown>;
}

export function createCoreServices(platform: PlatformServices): CoreServices {
  const settingsStore = createSettingsStore(
    platform.keyValueStorage,
    platform.device.getRegionCode(),
  );
  const accountStore = createAccountStore(platform.keyValueStorage);
  const toastStore = createToastStore();
  const localization = createLocalization(platform, settingsStore);
  const account = new AccountService({
    platform,
    accountStore,
    onTokenRejected: () =>
      toastStore.getState().showToast(localization.i18n.t('account.tokenRejected'), 'error'),
  });
  const queryCache = new QueryCache(platform, account.api);
  accountStore.subscribe(({ user }, previous) => {
    if (previous.user && user?.id !== previous.user.id) queryCache.removePrivateQueries();
  });

  return {
    ...localization,
    platform,
    settingsStore,
    accountStore,
    toastStore,
    account,
    api: account.api,
    queryCache,
    trailMapCache: new TrailMapCache(queryCache),
    restored: Promise.all([settingsStore.hydrated, account.restore()]),
  };
}
