import type { Translations } from '../en';

export const replay: Translations['replay'] = {
  title: 'Replay',
  play: 'Riproduci',
  pause: 'Pausa',
  restart: 'Riproduci di nuovo',
  rate: 'Velocità di riproduzione',
  time: 'Ora',
  position: 'Posizione nel replay',
  graph: 'Velocità durante il replay, fino a {{speed}}',
  marker: 'La tua posizione nel replay',
  betweenRuns: 'Spostamento',
  choose: 'Scegli cosa rivedere',
  wholeDay: 'Tutta la giornata',
  wholeDayHint: 'Senza code, pause e tratti in auto',
  emptyTitle: 'Niente da rivedere',
  noMovement: 'In questa giornata non risultano discese, risalite o spostamenti a piedi.',
  missingDay: 'Questa giornata non è più nel tuo diario.',
};
