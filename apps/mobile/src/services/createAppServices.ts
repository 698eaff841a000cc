import type { PlatformServices } from '../platform/PlatformServices';
import { createRentalStore, type RentalStore } from '../store/rentalStore';
import { startProfileSync } from './account/profileSync';
import { createCoreServices, type CoreServices } from './createCoreServices';
import { createJournalServices, type JournalServices } from './journal';
import { Recorder } from './recording/Recorder';
import { createSocialServices, type SocialServices } from './social/createSocialServices';
import { WatchController } from './watch/WatchController';

export interface AppServices extends CoreServices, JournalServices {
  recorder: Recorder;
  social: SocialServices;
  watchController: WatchController;
  rentalStore: RentalStore;
  /** Resolves when the first screen can be shown. It never rejects. */
  ready: Promise<void>;
}

/** Creates and starts every service. It needs no React, because a background launch mounts no views. */
export function createAppServices(platform: PlatformServices): AppServices {
  const core = createCoreServices(platform);
  const journalServices = createJournalServices(core);
  const recorder = new Recorder({ ...core, journal: journalServices.journal });
  core.account.addDeletionHandler((userId) => recorder.deleteUserData(userId));
  const social = createSocialServices(core, journalServices, recorder);
  const rentalStore = createRentalStore(platform.keyValueStorage);

  const ready = Promise.all([
    core.restored,
    rentalStore.hydrated,
    social.store.hydrated,
    recorder.refresh(),
  ]).then(() => {
    startProfileSync(core);
    journalServices.journalSync.start();
    void core.account.eraseDeletedUsers();
  });

  // The system can launch the app while its storage is unreadable, as before the first unlock.
  async function retryRestore(): Promise<void> {
    const { accountStore, settingsStore, account } = core;
    const stores = [accountStore, settingsStore, rentalStore, social.store, recorder.promptsStore];
    await Promise.all(stores.map((store) => store.retryHydration()));
    await account.restore();
    await account.eraseDeletedUsers();
  }
  platform.lifecycle.subscribe((isForeground) => {
    if (isForeground) void retryRestore();
  });

  const watchController = new WatchController({ ...core, recorder, ready });
  watchController.start();

  return { ...core, ...journalServices, recorder, social, rentalStore, watchController, ready };
}
