import { parseRentalCsv } from './parseRentalCsv';

/** Parses a file with one shop, a helmet, and `cell` under `header`. */
function parseCell(header: string, cell: string) {
  const { drafts, errors } = parseRentalCsv(
    `Località;Negozio;Attrezzatura;${header}\nLivigno;Larice;casco;${cell}`,
  );
  return { draft: drafts[0], errors };
}

describe('file layouts', () => {
  it.each([
    [
      'a byte order mark',
      '\uFEFFLocalità;Negozio;Attrezzatura;1 giorno\r\nLivigno;Larice;casco;6,50\r\n',
    ],
    ['English headers and commas', 'resort,shop,equipment,1 day\nLivigno,Larice,helmet,6.50'],
    ['mixed line ends', 'Località;Negozio;Attrezzatura;1 gg\r\nLivigno;Larice;;\n;;casco;6,5\r\n'],
    ['tabs', 'LOCALITA\tNEGOZIO\tATTREZZATURA\t1 GG\nLivigno\tLarice\tCASCO\t6,5'],
    [
      'a title, blank rows and a notes column',
      'Listino 2027;;;;\n\nLocalità;Negozio;Attrezzatura;1 giorno;Note\n;;;;\nLivigno;Larice;casco;6,50;"a; b"\n;;;;',
    ],
  ])('reads %s', (_title, text) => {
    expect(parseRentalCsv(text)).toMatchObject({
      errors: [],
      drafts: [
        { name: 'Larice', offers: [{ equipment: ['helmet'], prices: [{ priceCents: 650 }] }] },
      ],
    });
  });

  it('continues the shop above in a row with blank shop cells', () => {
    const { drafts } = parseRentalCsv('Località;Negozio;Attrezzatura\nLivigno;Larice;sci\n;;casco');

    expect(drafts).toMatchObject([{ equipment: ['pisteSkis', 'helmet'], offers: [] }]);
  });

  it.each([
    ['an empty file', '', 1, 'No header row'],
    ['a header alone', 'Località;Negozio', 1, 'no rows'],
    ['Windows-1252 bytes read as UTF-8', 'Localit\uFFFD;Negozio', 1, 'CSV UTF-8'],
    ['a file over the limit', 'x'.repeat(1_000_001), 1, 'more than 1000000'],
    ['a misspelled column', 'Località;Negozio;3 gironi\nLivigno;Larice;9', 1, 'unknown'],
    ['a repeated column', 'Località;Negozio;1 giorno;1 gg\nLivigno;Larice;9;9', 1, 'twice'],
    ['an unclosed quote', 'Località;Negozio\nLivigno;"Larice', 2, 'unterminated'],
    ['a cell beyond the header', 'Località;Negozio\nLivigno;Larice;9', 2, 'without a header'],
    ['a first row without a shop', 'Località;Negozio\nLivigno;', 2, 'blank'],
    ['prices without equipment', 'Località;Negozio;1 gg\nLivigno;Larice;9', 2, 'no equipment'],
    ['contradicting rows', 'Località;Negozio;Fascia\nLivigno;Larice;1\n;;2', 3, 'different value'],
    [
      'a repeated offer',
      'Località;Negozio;Attrezzatura;1 gg\nLivigno;Larice;casco;6\n;;casco;7',
      3,
      'same equipment',
    ],
  ])('rejects %s', (_title, text, row, expectedMessage) => {
    expect(parseRentalCsv(text).errors).toMatchObject([
      { row, message: expect.stringContaining(expectedMessage) },
    ]);
  });
});

describe('cells', () => {
  it.each([
    ['45', 4500],
    ['19,99', 1999],
    ['45.5', 4550],
    ['€ 45,50', 4550],
    ['45,50\u00a0€', 4550],
    ['1.234,50', 123_450],
  ])('reads the price %j as %d cents', (cell, priceCents) => {
    expect(parseCell('6 giorni', cell).draft?.offers[0]?.prices).toEqual([
      { dayCount: 6, priceCents },
    ]);
  });

  it.each([
    ['8:30-12:30 15:00-19:00', ['08:30', '12:30', '15:00', '19:00']],
    ['8.30 – 12.30 e 15-19', ['08:30', '12:30', '15:00', '19:00']],
    ['Chiuso', []],
  ])('reads the hours %j', (cell, expectedTimes) => {
    const periods = parseCell('Martedì', cell).draft?.periodsByWeekday.get(2);

    expect(periods?.flatMap(({ opens, closes }) => [opens, closes])).toEqual(expectedTimes);
  });

  it.each([
    ['Telefono', '0342/000.000', { phone: '0342 000 000' }],
    ['Sito', 'www.larice.example', { website: 'https://www.larice.example' }],
    ['Fascia', '€€€', { priceBand: 3 }],
  ])('reads %s %j', (header, cell, expectedDetails) => {
    expect(parseCell(header, cell).draft?.details).toMatchObject(expectedDetails);
  });

  it.each([
    ['1 giorno', '1.234'],
    ['1 giorno', '-5'],
    ['1 giorno', '9000'],
    ['Latitudine', '465.386'],
    ['Telefono', '3,90342E+11'],
    ['Sito', 'javascript:alert(1)'],
    ['Lunedì', '19:00-8:30'],
    ['Lunedì', '8:30-12:30 su appuntamento'],
    ['Categoria', 'platino'],
    ['Fascia', '4'],
  ])('rejects %s %j at its row and column', (header, cell) => {
    expect(parseCell(header, cell).errors).toEqual([
      { row: 2, column: header, message: expect.stringContaining(`"${cell}"`) },
    ]);
  });
});
