import type { Translations } from '../en';

export const gpx: Translations['gpx'] = {
  title: 'Importa giornate',
  introTitle: 'Porta qui le stagioni passate',
  introMessage:
    'Esporta le giornate in GPX da Slopes, Ski Tracks, Strava o dal tuo orologio e scegli qui i file. Contano nel diario e nelle statistiche, ma non danno pin.',
  choose: 'Scegli i file GPX',
  chooseMore: 'Altri file',
  done: 'Fine',
  progress: 'Importazione del file {{number}} di {{total}}',
  added_one: '{{count}} giornata aggiunta',
  added_other: '{{count}} giornate aggiunte',
  nothingAdded: 'Nessuna giornata aggiunta',
  noPins: 'Le giornate importate non danno pin e non valgono per le sfide.',
  imported_one: '{{date}}\n{{count}} discesa · {{vertical}}',
  imported_other: '{{date}}\n{{count}} discese · {{vertical}}',
  duplicate: 'Già nel diario, in data {{date}}',
  failures: {
    unknown_format: 'Non è un file GPX. Esporta di nuovo la giornata scegliendo GPX.',
    incomplete_file: 'Il file è incompleto. Scaricalo o esportalo di nuovo.',
    invalid_value: 'Il file contiene una posizione o un orario illeggibile. Esportalo di nuovo.',
    no_points: 'Il file non contiene una traccia.',
    no_times:
      'La traccia non ha orari, quindi è un percorso pianificato. Esporta l’attività registrata.',
    too_large: 'Il file supera i 50 MB. Esporta una giornata per file.',
    too_many_points: 'La traccia ha più di 200.000 punti. Esporta una giornata per file.',
    no_skiing:
      'Nella traccia non risultano discese o risalite. Servono le quote e almeno una discesa.',
    unreadable: 'Impossibile aprire il file. Salvalo sul telefono e riprova.',
    not_saved: 'Impossibile salvare la giornata. Libera spazio e riprova.',
  },
  pickFailed: 'Impossibile aprire i tuoi file. Riprova.',
  exportFailed: 'Impossibile condividere il file GPX. Riprova.',
  exportIncomplete: 'La traccia di questa giornata non è ancora sul telefono. Collegati e riprova.',
};
