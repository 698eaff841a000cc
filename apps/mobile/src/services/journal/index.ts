export type { SavedRun } from '../../db/repositories/segmentRepository';
export type { SavedSession } from '../../db/repositories/sessionRepository';
export { Journal } from './Journal';
export type { LoadedDay } from './loadDay';
export type { NewSession } from './insertNewSession';
export {
  createJournalServices,
  JOURNAL_QUERY_KEY,
  type JournalServices,
} from './createJournalServices';
