/** The first key of each group of private queries. The user id is the second. */
export const JOURNAL_QUERY_KEY = 'journal';
export const FRIENDS_QUERY_KEY = 'friends';
export const CHALLENGES_QUERY_KEY = 'challenges';
export const TROPHY_QUERY_KEY = 'trophy';
