export const FRIENDS_QUERY_KEY = 'friends';
export const CHALLENGES_QUERY_KEY = 'challenges';
