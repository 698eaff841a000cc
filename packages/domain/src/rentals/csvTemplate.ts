const ROWS = [
  'Località;Negozio;Latitudine;Longitudine;Fascia;Telefono;Sito;Servizi;Lunedì;Martedì;Mercoledì;Giovedì;Venerdì;Sabato;Domenica;Attrezzatura;Categoria;Età;1 giorno;3 giorni;6 giorni',
  'Livigno;Noleggio Esempio;46,5386;10,1357;2;+39 0342 000000;https://noleggio.example;deposito, cambio;8:30-12:30 15:00-19:00;8:30-12:30 15:00-19:00;chiuso;8:30-12:30 15:00-19:00;8:30-12:30 15:00-19:00;8:00-19:30;8:00-19:30;sci pista + bastoncini;standard;adulto;34,00;92,50;165,00',
  ';;;;;;;;;;;;;;;sci pista + scarponi + bastoncini;base;bambino;19,00;51,00;92,00',
  ';;;;;;;;;;;;;;;scarponi;standard;adulto;13,50;36,00;65,00',
  ';;;;;;;;;;;;;;;casco;standard;tutti;6,00;16,00;29,00',
];

/** An example of the shop import. The byte order mark makes a spreadsheet read it as UTF-8. */
export const RENTAL_CSV_TEMPLATE = `\uFEFF${ROWS.join('\r\n')}\r\n`;
