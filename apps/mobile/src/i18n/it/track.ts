import type { Translations } from '../en';

export const track: Translations['track'] = {
  start: 'Avvia',
  pause: 'Pausa',
  resume: 'Riprendi',
  stop: 'Termina',
  ready: {
    title: 'Si scia?',
    nearResort: 'Località più vicina · a {{distance}}',
    atResort: 'Sei in questa località',
    noResort: 'Discese e impianti vengono riconosciuti su ogni montagna.',
    intro: 'Avvia e metti via il telefono. Traccia conta ogni discesa e ogni risalita.',
    mapReady: 'Mappa piste pronta offline',
    signedOut: 'Per conservare le tue giornate serve un account gratuito.',
    lastDay: 'Ultima uscita · {{date}}',
    mapLabel: 'Mappa dei dintorni',
  },
  gps: {
    good: 'GPS',
    weak: 'Debole',
    searching: 'GPS…',
    lost: 'No GPS',
    labels: {
      good: 'Il segnale GPS è buono',
      weak: 'Il segnale GPS è debole',
      searching: 'Ricerca del segnale GPS',
      lost: 'Nessun segnale GPS',
    },
    lostNotice:
      'Nessuna posizione GPS da {{age}}. La registrazione continua appena torna il segnale.',
    blockedNotice: 'La posizione è disattivata: non viene registrato nulla.',
  },
  status: {
    recording: 'In corso',
    paused: 'In pausa',
    interrupted: 'Interrotta',
    stopped: 'Da salvare',
  },
  activity: {
    run: 'Discesa {{number}}',
    lift: 'In risalita',
    idle: 'In sosta',
    vehicle: 'Su strada, non conta',
    other: 'In movimento',
    waiting: 'Parti quando vuoi',
    lastRun: 'Ultima discesa',
    duration: 'Durata {{time}}',
  },
  mapLabel: 'Mappa del percorso fatto finora',
  recenter: 'Centra la mappa su di me',
  storageNotice:
    'Il telefono è pieno. Libera spazio e tieni aperta Traccia, o potresti perdere le ultime discese.',
  interrupted: {
    notice:
      'Traccia è stata chiusa durante la registrazione. La giornata è al sicuro fino alle {{time}}.',
  },
  stopDialog: {
    title: 'Concludere la giornata?',
    message: 'Potrai rivederla e tagliarla prima di salvare. Per una sosta usa Pausa.',
    confirm: 'Concludi',
    cancel: 'Continua',
  },
  unsaved: { title: 'La tua giornata ti aspetta', review: 'Rivedi e salva' },
  otherAccount: {
    title: 'Un altro account sta registrando',
    message:
      'Quella registrazione resta privata. Chi l’ha avviata può accedere su questo telefono per salvarla.',
    signedOutTitle: 'Registrazione in corso',
    signedOutMessage:
      'L’accesso è scaduto, ma la giornata è al sicuro. Accedi per vederla e salvarla.',
    stop: 'Termina quella registrazione',
    stopTitle: 'Terminare la registrazione?',
    stopMessage: 'Quanto registrato resta su questo telefono finché chi l’ha avviata non accede.',
  },
  battery: {
    title: 'Il GPS consuma la batteria',
    message:
      'Registrare tutto il giorno consuma molta batteria, ancora di più al freddo. Parti con il telefono carico, tienilo al caldo e conserva un po’ di carica per le emergenze.',
    confirm: 'Ho capito',
  },
  always: {
    title: 'Registra anche in tasca',
    message:
      'Se consenti la posizione “Sempre”, Traccia può continuare anche quando il sistema la chiude. La usa solo mentre registri.',
    confirm: 'Consenti sempre',
  },
  blockers: {
    permissionDenied: {
      title: 'La posizione è disattivata',
      message:
        'A Traccia serve la posizione esatta per registrare discese e risalite. Il percorso lo vedi solo tu.',
    },
    impreciseLocation: {
      title: 'Serve la posizione esatta',
      message:
        'Una posizione approssimativa non distingue una discesa da un impianto. Attiva la posizione esatta per Traccia.',
    },
    servicesDisabled: {
      title: 'Localizzazione disattivata',
      message:
        'Attiva la localizzazione nelle impostazioni del telefono per registrare discese e risalite.',
    },
    trackingFailed: {
      title: 'Il GPS non è partito',
      message:
        'Il telefono non ha permesso a Traccia di avviare la registrazione. Tieni aperta l’app e riprova.',
    },
    storageFull: {
      title: 'Spazio esaurito',
      message: 'Traccia non riesce a scrivere nella memoria del telefono. Libera spazio e riprova.',
    },
  },
  bar: {
    label: '{{status}}. Apri la registrazione',
    pause: 'Metti in pausa la registrazione',
    resume: 'Riprendi la registrazione',
  },
  camera: {
    open: 'Scatta una foto',
    shutter: 'Scatta',
    flip: 'Cambia fotocamera',
    stillRecording: 'La registrazione continua',
    added: 'Foto aggiunta al percorso',
    failed: 'Impossibile salvare la foto. Controlla lo spazio libero e riprova.',
    limitReached: 'Questa giornata ha raggiunto il limite di {{count}} foto.',
    deniedTitle: 'Fotocamera disattivata',
    deniedMessage:
      'Consenti la fotocamera per aggiungere foto al percorso. La registrazione continua comunque.',
    errorTitle: 'La fotocamera non è partita',
    errorMessage: 'Forse la sta usando un’altra app. La registrazione continua.',
    back: 'Torna alla registrazione',
  },
  emergency: {
    open: 'SOS',
    openLabel: 'SOS, emergenza',
    title: 'Emergenza',
    subtitle: 'Leggi la tua posizione all’operatore.',
    call: 'Chiama il 112',
    callFailed: 'Questo dispositivo non può chiamare. Componi il 112 da un telefono.',
    latitude: 'Latitudine',
    longitude: 'Longitudine',
    north: 'N',
    south: 'S',
    east: 'E',
    west: 'O',
    altitude: 'Quota',
    accuracy: 'Precisione',
    age: 'Aggiornata',
    ageValue: '{{age}} fa',
    unknown: 'Non nota',
    nearestSlope: 'Pista più vicina',
    slopeDistance: '{{resort}} · a {{distance}}',
    stale: 'Questa posizione non è recente. Se ti sei spostato, dillo all’operatore.',
    searching: 'Cerco la tua posizione. Non aspettare: puoi chiamare subito.',
    noAccess: 'La posizione è disattivata. Cerca il numero sulla palina più vicina a bordo pista.',
    allow: 'Attiva',
    advice: 'Pianta gli sci a X a monte dell’infortunato, tienilo al caldo e non spostarlo.',
  },
  notifications: {
    service: {
      title: 'Registrazione della giornata in corso',
      body: 'Tocca per vedere le tue discese.',
    },
    noMovement: {
      title: 'Registrazione terminata',
      body: 'Nessun movimento da 2 ore. Apri Traccia per salvare la giornata.',
    },
    pointLimit: {
      title: 'Registrazione terminata',
      body: 'La registrazione ha raggiunto la durata massima. Salvala e avviane una nuova.',
    },
    storageFull: {
      title: 'Il telefono è pieno',
      body: 'Libera spazio, così Traccia può conservare le ultime discese.',
    },
  },
};
