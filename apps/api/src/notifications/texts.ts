import type { Language, User } from '@traccia/domain/accounts';
import type { ChallengeEvent, NotificationEvent } from './events';

const KILOMETERS_PER_MILE = 1.609344;

interface NotificationText {
  title: string;
  body: string;
}

type Template = (username: string, result: string) => NotificationText;

const TEMPLATES: Record<Language, Record<NotificationEvent['type'], Template>> = {
  en: {
    friendRequestReceived: (username) => ({
      title: 'Friend request',
      body: `${username} wants to be your friend.`,
    }),
    friendRequestAccepted: (username) => ({
      title: 'New friend',
      body: `${username} accepted your friend request.`,
    }),
    challengeReceived: (username, result) => ({
      title: `${username} challenged you`,
      body: `You have 7 days to beat ${result}. Ski within your ability.`,
    }),
    challengeWon: (username, result) => ({
      title: 'Challenge won',
      body: `You beat ${username} with ${result}.`,
    }),
    challengeLost: (username, result) => ({
      title: 'Challenge lost',
      body: `${username} beat you with ${result}.`,
    }),
  },
  it: {
    friendRequestReceived: (username) => ({
      title: 'Richiesta di amicizia',
      body: `${username} vuole aggiungerti agli amici.`,
    }),
    friendRequestAccepted: (username) => ({
      title: 'Nuova amicizia',
      body: `${username} ha accettato la tua richiesta di amicizia.`,
    }),
    challengeReceived: (username, result) => ({
      title: `${username} ti ha lanciato una sfida`,
      body: `Hai 7 giorni per battere ${result}. Scia secondo le tue capacità.`,
    }),
    challengeWon: (username, result) => ({
      title: 'Sfida vinta',
      body: `Hai battuto ${username} con ${result}.`,
    }),
    challengeLost: (username, result) => ({
      title: 'Sfida persa',
      body: `${username} ha vinto la sfida con ${result}.`,
    }),
  },
};

const SLOPE_PREPOSITIONS: Record<Language, string> = { en: 'on', it: 'sulla pista' };

function formatResult({ metric, slopeName, value }: ChallengeEvent, recipient: User): string {
  if (metric === 'maxSpeed') {
    return recipient.units === 'imperial'
      ? `${Math.round(value / KILOMETERS_PER_MILE)} mph`
      : `${Math.round(value)} km/h`;
  }
  const durationS = Math.round(value);
  const time = `${Math.floor(durationS / 60)}:${String(durationS % 60).padStart(2, '0')}`;
  return slopeName ? `${time} ${SLOPE_PREPOSITIONS[recipient.language]} ${slopeName}` : time;
}

/** Writes the text in the language and units of `recipient`. */
export function formatNotification(
  event: NotificationEvent,
  recipient: User,
  actorUsername: string,
): NotificationText {
  const result = 'challengeId' in event ? formatResult(event, recipient) : '';
  return TEMPLATES[recipient.language][event.type](actorUsername, result);
}
