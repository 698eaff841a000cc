export type { SavedRun } from '../../db/repositories/segmentRepository';
export type { SavedSession } from '../../db/repositories/sessionRepository';
export { Journal } from './Journal';
export type { LoadedDay } from './loadDay';
export { findLocalIneligibleReason, type NewSession } from './insertNewSession';
export { createJournalServices, type JournalServices } from './createJournalServices';
