import type { Translations } from '../en';

export const trophy: Translations['trophy'] = {
  pinUnit_one: 'spilla',
  pinUnit_other: 'spille',
  pinCount_one: '{{count}} spilla',
  pinCount_other: '{{count}} spille',
  noPinsEarned: 'Non hai ottenuto spille in questa stagione.',
  noPinsYet:
    'Nessuna spilla in questa stagione. Basta una giornata salvata per entrare in classifica.',
  season: {
    daysLeft_one: 'ultimo giorno',
    daysLeft_other: 'ancora {{count}} giorni',
    starts: 'inizio {{date}}',
    finished: 'risultati finali',
    next: 'Prossima stagione: {{name}}, inizio {{date}}.',
    nextUnknown: 'La prossima stagione non ha ancora una data.',
    noneTitle: 'Nessuna gara in corso',
    noneMessage: 'La prossima stagione del Trofeo comparirà qui appena avrà una data.',
    noneAction: 'Registra una giornata',
  },
  invitation: {
    title: 'La gara senza cancelletto',
    message:
      'Scia dove vuoi, raccogli spille e scala le classifiche della tua località, del tuo Paese e del mondo.',
    join: 'Partecipa al Trofeo',
    signIn: 'Accedi per partecipare',
    terms:
      'Le giornate contano dall’iscrizione. Le classifiche mostrano nome utente, Paese e spille.',
    joined: 'Sei in gara. Ogni giornata salvata in stagione vale spille.',
  },
  rules: {
    title: 'Come ottenere spille',
    day: 'Scia una giornata',
    dayDetail: 'Una volta per ogni giorno registrato',
    vertical: 'Scendi {{height}}',
    verticalDetail: 'Il dislivello si somma nella giornata',
    challenge: 'Vinci una sfida',
    challengeDetail: 'Batti il risultato di un amico',
    ties: 'A pari merito vince chi ha raggiunto il totale per primo.',
  },
  scope: { resort: 'Località', country: 'Paese', world: 'Mondo' },
  ranking: {
    title: 'Classifica',
    showAll: 'Classifica completa',
    you: 'Tu',
    row: 'Posto {{rank}}, {{name}}, {{country}}, {{pins}}',
    toPass_one: 'Ancora {{count}} spilla per superare {{username}}',
    toPass_other: 'Ancora {{count}} spille per superare {{username}}',
    empty: {
      resort: {
        title: 'Non hai ancora una località',
        message: 'Entri nella classifica della località in cui ottieni più spille.',
      },
      country: {
        title: 'Nessuno nel tuo Paese ha spille',
        message: 'La prima giornata salvata va in testa.',
      },
      world: {
        title: 'Nessuno ha ancora spille',
        message: 'La prima giornata salvata va in testa.',
      },
    },
  },
  prizes: {
    title: 'Premi',
    scope: {
      resort: 'Classifica di ogni località',
      country: 'Classifica di ogni Paese',
      world: 'Classifica mondiale',
    },
    place: '{{rank}}º posto',
    places: 'posti {{from}}–{{to}}',
    sponsor: 'Offerto da {{sponsor}}',
    rules: 'Regolamento',
    holding: 'Sei in zona premi',
  },
  history: {
    title: 'Le tue spille',
    open: 'Come le hai ottenute',
    days: 'Giornate',
    vertical: 'Dislivello',
    challenges: 'Sfide',
    emptyTitle: 'Ancora nessuna spilla',
    emptyMessage: 'Ogni giornata che registri e salvi in stagione compare qui con le sue spille.',
  },
  breakdown: {
    day: 'Giornata +{{pins}}',
    vertical: '{{height}} +{{pins}}',
    challenge: 'Sfida +{{pins}}',
  },
  day: {
    title: 'Spille del Trofeo',
    provisional: 'Confermate al caricamento della giornata.',
    none: 'Nessuna spilla del Trofeo',
    partly: 'Una parte della giornata non conta. {{reason}}',
    reason: {
      imported: 'Le giornate importate non contano.',
      mock_location: 'Il telefono ha segnalato una posizione simulata.',
      suspect: 'Una velocità massima oltre {{speed}} indica un errore GPS o un veicolo.',
      future: 'La registrazione ha una data futura. Controlla l’orologio del telefono.',
      overlap: 'La registrazione si sovrappone a un’altra caricata prima.',
      out_of_season: 'Quel giorno non era in corso nessuna stagione del Trofeo.',
      not_joined: 'Non partecipi ancora alla gara.',
      joined_later: 'Il caricamento è avvenuto prima della tua iscrizione a questa stagione.',
    },
  },
};
