import { AUTH_CODE_LIFETIME_MINUTES, type Language, type User } from '@traccia/domain/accounts';
import type { Mail } from '../mail/Mailer';

export function createAuthCodeMail(to: string, language: Language, code: string): Mail {
  const translations = {
    en: {
      subject: `${code} is your Traccia code`,
      text: `Enter this code in Traccia to sign in:\n\n${code}\n\nIt works once and expires in ${AUTH_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
    },
    it: {
      subject: `${code} è il tuo codice Traccia`,
      text: `Inserisci questo codice in Traccia per accedere:\n\n${code}\n\nVale una sola volta e scade tra ${AUTH_CODE_LIFETIME_MINUTES} minuti. Se non l’hai richiesto, ignora questa email.`,
    },
  };
  return { to, ...translations[language] };
}

export function createUsernameReminderMail({ email, language, username }: User): Mail {
  const translations = {
    en: {
      subject: 'You already have a Traccia account',
      text: `Someone tried to create a Traccia account with this address, which already has one.\n\nIf it was you, sign in with your username: ${username}\n\nOtherwise you can ignore this email.`,
    },
    it: {
      subject: 'Hai già un account Traccia',
      text: `Qualcuno ha provato a creare un account Traccia con questo indirizzo, che ne ha già uno.\n\nSe l’hai fatto tu, accedi con il tuo nome utente: ${username}\n\nAltrimenti ignora questa email.`,
    },
  };
  return { to: email, ...translations[language] };
}
