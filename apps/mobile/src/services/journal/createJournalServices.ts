import { Database } from '../../db/Database';
import { CHALLENGES_QUERY_KEY, JOURNAL_QUERY_KEY, TROPHY_QUERY_KEY } from '../api/queryKeys';
import type { CoreServices } from '../createCoreServices';
import { Journal } from './Journal';
import { JournalSync } from './JournalSync';

export interface JournalServices {
  journal: Journal;
  journalSync: JournalSync;
}

/** The caller starts `journalSync` once the stored user is known. */
export function createJournalServices(core: CoreServices): JournalServices {
  const { platform, account, accountStore, api, queryCache } = core;
  const { connectivity, files, healthStore, lifecycle } = platform;
  const database = new Database(() => platform.openDatabase());

  const journal = new Journal({
    database,
    files,
    healthStore,
    isHealthSyncOn: (userId) => {
      const { user } = accountStore.getState();
      return user?.id === userId && user.healthSync;
    },
  });
  journal.subscribe(() => void queryCache.invalidateQueries(JOURNAL_QUERY_KEY));
  account.addDeletionHandler((userId) => journal.deleteLocalCopy(userId));

  const journalSync = new JournalSync({
    database,
    journal,
    api,
    accountStore,
    connectivity,
    lifecycle,
    files,
    onSessionsChange: () => {
      void queryCache.invalidateQueries(TROPHY_QUERY_KEY);
      void queryCache.invalidateQueries(CHALLENGES_QUERY_KEY);
    },
  });
  return { journal, journalSync };
}
