import type { Translations } from '../en';

export const session: Translations['session'] = {
  untitled: 'Giornata sugli sci',
  stats: {
    vertical: 'Dislivello',
    runs: 'Discese',
    maxSpeed: 'Vel. max',
    max: 'Max',
    distance: 'Distanza',
    lifts: 'Risalite',
    average: 'Media',
    speed: 'Velocità',
    altitude: 'Quota',
    time: 'Tempo',
  },
  map: {
    label: 'Mappa del percorso',
    expand: 'Apri la mappa',
    empty: 'Nessun percorso da mostrare',
    hint: 'Tocca una discesa o scorrile una alla volta.',
  },
  profile: {
    label: 'Profilo altimetrico, da {{low}} a {{high}}',
    skiing: 'in discesa',
    lifts: 'in risalita',
    resting: 'in sosta',
  },
  timeline: {
    title: 'Discese',
    skied: '{{distance}} sciati',
    run: 'Discesa {{number}}',
    runFigures: '{{vertical}} di dislivello, {{distance}}, massima {{speed}}',
    lift: 'Impianto',
    namedLift: 'Impianto {{name}}',
    liftLabel: '{{title}}, {{vertical}} di salita, {{duration}}',
    break: 'Sosta',
    fastest: 'Discesa più veloce',
  },
  run: {
    position: 'Discesa {{number}} di {{total}}',
    speedChart: 'Velocità lungo la discesa, fino a {{speed}}',
    altitudeChart: 'Quota lungo la discesa, da {{top}} a {{bottom}}',
    average: 'media {{speed}}',
  },
  drive: { title: 'Tragitto in auto escluso', detail: '{{start}}–{{end}}, {{distance}} su strada' },
  photos: { title: 'Foto', label: 'Foto scattata alle {{time}}' },
  records: {
    verticalM: 'Nuovo record di dislivello',
    maxSpeedKmh: 'Nuovo record di velocità',
    distanceM: 'Nuovo record di distanza',
    runCount: 'Nuovo record di discese',
    margin: '{{margin}} in più del record precedente ({{date}})',
  },
  comparison: {
    title: 'Confronto: {{date}}',
    wholeDay: 'Con tutte le registrazioni di oggi',
    firstDay: 'La tua prima giornata su Traccia',
    firstDayDetail: 'Salvala, e le prossime avranno dei record da battere.',
  },
  empty: {
    title: 'Nessun percorso registrato',
    noPosition:
      'Il GPS non ha trovato la posizione. La prossima volta avvia all’aperto, con il cielo in vista.',
    noMovement: 'Nessun movimento per 2 ore: la registrazione si è fermata da sola.',
  },
  notices: {
    notStored: {
      title: 'Salva subito la giornata',
      detail: 'Il telefono è pieno: se Traccia si chiudesse, una parte andrebbe persa.',
    },
    noRun: {
      title: 'Nessuna discesa',
      detail:
        'Una discesa ha almeno {{vertical}} di dislivello. Puoi comunque salvare la giornata.',
    },
    noResort: {
      title: 'Nessuna mappa delle piste',
      detail:
        'Discese e risalite sono ricavate dalla quota. Se conosciamo la località, i nomi compaiono dopo il caricamento.',
    },
    suspect: {
      title: 'Velocità troppo alta',
      detail:
        'Oltre {{speed}} la giornata non dà pin e non vale per le sfide. Se è colpa di un tratto in auto, taglialo.',
    },
    mockLocation: {
      title: 'Posizione simulata',
      detail: 'Il percorso arriva da un’altra app: non dà pin e non vale per le sfide.',
    },
    noMovement: {
      title: 'Terminata automaticamente',
      detail: 'Nessun movimento per 2 ore: la giornata finisce al tuo ultimo spostamento.',
    },
    pointLimit: {
      title: 'Durata massima raggiunta',
      detail: 'La registrazione si è fermata al limite. Salvala e avviane una nuova.',
    },
    damaged: {
      title: 'Registrazione danneggiata',
      detail: 'Abbiamo recuperato il possibile. Il percorso potrebbe avere una breve interruzione.',
    },
    trimmed: { title: 'Tagliata', detail: 'Conta solo {{start}}–{{end}}.' },
  },
  summary: {
    save: 'Salva',
    saved: 'Salvata nel diario',
    saveFailed: 'La giornata non è stata salvata, ma è ancora qui. Libera spazio e riprova.',
    pins_one: '+{{count}} pin',
    pins_other: '+{{count}} pin',
    share: 'Condividi',
    challenge: 'Sfida',
    challengeLabel: 'Sfida un amico',
    discard: 'Elimina',
    discardTitle: 'Eliminare la registrazione?',
    discardMessage: 'Percorso, discese e foto verranno eliminati per sempre.',
    discardFailed: 'Impossibile eliminare la registrazione. Riprova.',
    keep: 'Conserva',
  },
  trim: {
    title: 'Taglia',
    subtitle: 'Tieni solo la parte sugli sci',
    start: 'Inizio',
    end: 'Fine',
    earlier: '{{edge}} un minuto prima',
    later: '{{edge}} un minuto dopo',
    reset: 'Ripristina',
    apply: 'Applica',
  },
};
