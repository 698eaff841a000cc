import type { Translations } from '../en';

export const watch: Translations['watch'] = {
  status: {
    idle: 'Pronti a sciare',
    recording: 'In corso',
    paused: 'In pausa',
    stopped: 'Giornata finita',
  },
  speed: 'Velocità',
  distance: 'Distanza',
  duration: 'Durata',
  start: 'Avvia',
  pause: 'Pausa',
  resume: 'Riprendi',
  stop: 'Termina',
  stopQuestion: 'Terminare la registrazione?',
  stale: 'Non aggiornato',
  unreachable: 'Telefono scollegato',
  notices: {
    signIn: 'Prima accedi a Traccia sul telefono.',
    location: 'Consenti la posizione esatta a Traccia sul telefono.',
    firstStart: 'Avvia la prima giornata dal telefono.',
    openApp: 'Apri Traccia sul telefono e riprova.',
    storage: 'Libera un po’ di spazio sul telefono.',
    otherAccount: 'Un altro account sta registrando sul telefono.',
    save: 'Salvala sul telefono.',
    expired: 'Il comando è arrivato troppo tardi. Riprova.',
  },
};
