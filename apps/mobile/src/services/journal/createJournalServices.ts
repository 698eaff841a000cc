import { Database } from '../../db/Database';
import type { CoreServices } from '../createCoreServices';
import { Journal } from './Journal';
import { JournalSync } from './JournalSync';

/** The first key of every query that reads the journal. They refresh after each change. */
export const JOURNAL_QUERY_KEY = 'journal';

export interface JournalServices {
  journal: Journal;
  journalSync: JournalSync;
}

/** The caller starts `journalSync` once the stored user is known. */
export function createJournalServices(core: CoreServices): JournalServices {
  const { platform, account, accountStore, api, queryCache } = core;
  const { connectivity, files, healthStore, lifecycle } = platform;
  const database = new Database(() => platform.openDatabase());

  function invalidateQueries(key: string): void {
    void queryCache.client.invalidateQueries({ queryKey: [key] });
  }

  const journal = new Journal({
    database,
    files,
    healthStore,
    isHealthSyncOn: (userId) => {
      const { user } = accountStore.getState();
      return user?.id === userId && user.healthSync;
    },
  });
  journal.subscribe(() => invalidateQueries(JOURNAL_QUERY_KEY));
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
      invalidateQueries('trophy');
      invalidateQueries('challenges');
    },
  });
  return { journal, journalSync };
}
