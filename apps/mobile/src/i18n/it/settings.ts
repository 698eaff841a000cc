import type { Translations } from '../en';

export const settings: Translations['settings'] = {
  title: 'Impostazioni',
  signInHint: 'Registra le giornate, aggiungi amici e partecipa al Trofeo',
  memberSince: '{{country}} · su Traccia dal\u00A0{{year}}',
  profile: 'Profilo',
  profileEmail: 'I codici di accesso arrivano a {{email}}. Nessun altro vede questo indirizzo.',
  units: 'Unità di misura',
  metric: 'Metriche',
  imperial: 'Imperiali',
  sharing: 'Condivisione',
  app: 'App',
  health: 'App Salute',
  healthHint: 'Salva le giornate come allenamenti',
  healthFailures: {
    denied:
      'Traccia non può registrare allenamenti. Consentilo nell’app per la salute del telefono.',
    unavailable:
      'Questo telefono non ha un archivio per la salute. Su Android installa Connessione Salute.',
    saveFailed: 'La modifica non è stata salvata. Controlla la connessione.',
  },
  shareLocation: 'Condividi la posizione',
  shareLocationHint: 'Solo con gli amici che condividono la loro',
  notifications: 'Notifiche',
  notificationsHint: 'Sfide, richieste di amicizia',
  notifyChallenges: 'Sfide',
  notifyChallengesHint: 'Nuove sfide e risultati',
  notifyFriendRequests: 'Richieste di amicizia',
  notifyFriendRequestsHint: 'Quando qualcuno vuole aggiungerti',
  notificationsDelay:
    'Quando Traccia è chiusa è il telefono a decidere quando cercare nuovi messaggi, che quindi possono arrivare in ritardo.',
  notificationsDenied: 'Su questo telefono le notifiche di Traccia sono disattivate.',
  display: 'Lingua e aspetto',
  language: 'Lingua',
  languages: { system: 'Automatica', en: 'English', it: 'Italiano' },
  appearance: 'Aspetto',
  appearances: { system: 'Automatico', light: 'Chiaro', dark: 'Scuro' },
  attribution: 'Dati e crediti',
  attributionHint: 'Mappe, bollettini, caratteri',
  credits: {
    trails: {
      title: 'Mappe delle piste',
      text: '© contributori di OpenStreetMap, tramite OpenSkiData, con licenza Open Database.',
    },
    bulletins: {
      title: 'Bollettini valanghe',
      text: 'Dal servizio ufficiale indicato in ogni bollettino, nel testo originale.',
    },
    conditions: {
      title: 'Meteo, neve e webcam',
      text: 'Forniti dalle località e dal gestore di Traccia.',
    },
    maps: { title: 'Mappa di base', text: 'Google Maps.' },
    fonts: {
      title: 'Caratteri',
      text: 'Inter e Barlow Semi Condensed, con licenza SIL Open Font.',
    },
  },
  version: 'Traccia {{version}}',
  signOut: 'Esci',
  signOutTitle: 'Vuoi uscire?',
  signOutMessage: 'Le tue giornate restano nel tuo account.',
  signOutPending_one:
    '{{count}} giornata non è ancora stata caricata. Resta su questo telefono e verrà caricata al prossimo accesso.',
  signOutPending_other:
    '{{count}} giornate non sono ancora state caricate. Restano su questo telefono e verranno caricate al prossimo accesso.',
  deleteAccount: 'Elimina account',
  deleteTitle: 'Eliminare l’account?',
  deleteMessage:
    'Giornate, foto, amici, sfide e pin vengono eliminati, qui e nelle app collegate. L’operazione è irreversibile.',
  deleteConfirm: 'Elimina tutto',
  accountDeleted: 'Il tuo account è stato eliminato.',
};
