import { anAthlete } from '@/test/records';

import { readEntries } from './entries';
import { planImport, SOMEONE_NEW } from './plan';
import { sheetOfText } from './sheet';
import { tablesOf, withRole } from './table';

const TODAY = '2027-01-06';
const HEAD = 'Name;Sex;Born;Weight (kg);Height';
const tableOf = (...lines) => tablesOf([sheetOfText(lines.join('\n'))])[0];
const read = (lines, answers = {}) => readEntries(tableOf(...lines), answers, TODAY);
const people = (...lines) => read(lines).entries.map(({ alias, body }) => ({ alias, ...body }));
const faults = ({ problems }) =>
  problems.map(({ row, kind, role, loses }) => `${row} ${role} ${kind} ${loses}`);
const BODY = { birthYear: 2008, weightKg: 58.5, heightCm: 172 };

describe('columns', () => {
  it.each([
    [
      'Ana Ruiz',
      'Parent’s name,Athlete name,Gender,D.O.B.,Weight class,Weight,Height',
      'P,Ana Ruiz,Girl,"March 14, 2008",-63,58.5 kg,172',
    ],
    ['Ana Ruiz', 'Surname\tFirst name\tM/F\tYear\tkg\tcm', 'Ruiz\tAna\tF\t2008.0\t58.5\t172'],
    [
      'Ana Ruiz Gil',
      'Primer apellido;Segundo apellido;Nombre;Sexo;F. de nacimiento;Peso;Talla',
      'Ruiz;Gil;Ana;Mujer;14-mar-08;58,5;1,72 m',
    ],
    [
      'Zoé Roux',
      'N°;NOM;Prénom;Sexe;Né(e) le;Catégorie de poids;Poids;Taille',
      '1;Roux;Zoé;Fille;14 mars 2008;-63;58,5;1m72',
    ],
    [
      '김하나',
      '번호,성,이름,성별,생년월일,보호자 이름,체중(kg),신장(cm)',
      '1,김,하나,여,080314,김둘,58.5,172',
    ],
    [
      'Trần Thị Hà',
      'STT,Họ và tên đệm,Tên,Giới tính,Năm sinh,Hạng cân,Cân nặng,Chiều cao',
      '1,Trần Thị,Hà,Nữ,2008,63,58.5,172',
    ],
    [
      'Ana',
      '| Name | Sex | Age | Weight | Height |\n|---|---|---|---|---|',
      '| Ana | f | 19 | ５８.５ | 172 |',
    ],
    ['Ana', 'alias,sex,birthYear,weightKg,heightCm', 'Ana,female,2008,58.5,172'],
    ['Zoé', 'Nom;Sexe;Née le;Poids;Taille', 'Zoé;F;02.11.08;58,5;172'],
    ['Ana', '', '7\tAna\tF\t14/03/2008\t172\t58,5'],
  ])('finds %s under "%s"', (alias, head, row) => {
    expect(people(head, row)).toEqual([{ alias, sex: 'female', ...BODY }]);
  });

  it('looks past titles, a row of units, repeated headings and totals', () => {
    const reading = read([
      'Club list, 2027',
      '',
      'Name,Sex,Born,Weight,Height',
      ',,,lb,in',
      'A,m,2008,100,60',
      'Name,Sex,Born,Weight,Height',
      '"Tiger" B,f,2009,90,59',
      'Total,,,190,',
    ]);
    expect(reading.entries).toMatchObject([
      { row: 5, body: { weightKg: 45.3592, heightCm: 152.4 } },
      { row: 7, alias: '"Tiger" B' },
    ]);
    expect(reading.problems).toEqual([]);
  });

  it('reads a column as the coach says', () => {
    const table = tableOf(`${HEAD};Scale`, 'A;m;2008;50;172;58,5');
    const [{ body }] = readEntries(
      { ...table, columns: withRole(table.columns, 5, 'weight') },
      {},
      TODAY,
    ).entries;
    expect(body.weightKg).toBe(58.5);
  });

  it('joins a column of feet and one of inches', () => {
    expect(people('Name,Height (ft),Height (in)', 'A,5,8', 'B,6,').map(({ heightCm }) => heightCm)).toEqual([
      172.72, 182.88,
    ]);
  });
});

describe('what could mean two things', () => {
  const sexes = (head, ...cells) => read([`Name;${head}`, ...cells.map((cell, n) => `A${n};${cell}`)]);

  it.each([
    ['Sexo', ['H', 'M'], ['male', 'female']],
    ['Sexo', ['F', 'M'], ['female', 'male']],
    ['Sex', ['M'], ['male']],
    ['Sex', ['B', 'G'], ['male', 'female']],
    ['Sexe', ['F', 'G'], ['female', 'male']],
  ])('settles a letter under %s by the others: %s', (head, cells, expected) => {
    const { entries, questions } = sexes(head, ...cells);
    expect([entries.map(({ body }) => body.sex), questions]).toEqual([expected, []]);
  });

  it.each([
    ['letterM', ['Nombre;Sexo', 'A;M'], 'female', { body: { sex: 'female' } }],
    ['weightUnit', ['Name;Weight;Height', 'A;100;175'], 'lb', { body: { weightKg: 45.3592 } }],
    ['birthOrder', ['Name;Born', 'A;08.03.14'], 'ymd', { body: { birthYear: 2008 } }],
    ['testOrder', ['Name;Date;FSKT', 'A;03/04/2026;20'], 'mdy', { results: [{ day: '2026-03-04' }] }],
  ])('asks about %s, and follows the answer', (topic, lines, answer, entry) => {
    const { questions, entries } = read(lines, { [topic]: answer });
    expect([questions, entries]).toMatchObject([[{ topic, sure: false }], [entry]]);
  });

  it('takes weights as pounds when as kilograms they fit no squad', () => {
    const { entries, questions } = read(['Name;Weight;Height', `A;150;5'9"`, 'B;120;5-4']);
    expect([entries[0].body.weightKg, questions]).toMatchObject([68.0389, [{ guess: 'lb', sure: true }]]);
  });
});

it('names each row’s problem, and keeps the good rows', () => {
  const reading = read([
    `${HEAD};Leg`,
    'A;m;2008;58,5;172;91',
    'B;x;2008;585;172',
    'C;f;2008;50;5.9',
    'D;f;2008;50;160;50',
    'a;m;2008;60;172',
    ';f;2008;50;160',
    'Nguy?n;f;2008;50;160',
    `${'x'.repeat(41)};f;2008;50;160`,
    'E;f;2008;n/a;160',
    'F;f;2008;50;160;85;5',
  ]);
  const plan = planImport(reading, [], {});
  expect(plan.arrivals.map(({ alias, body }) => [alias, body.legLengthCm])).toEqual([
    ['A', 91],
    ['D', null],
  ]);
  expect(faults(plan)).toEqual([
    '3 sex unreadable row',
    '3 weight outOfRange row',
    '4 height decimalFeet row',
    '5 leg implausible value',
    '6 name repeated row',
    '7 name missing row',
    '8 name garbled row',
    '9 name tooLong row',
    '10 weight missing row',
    '11 name shifted row',
  ]);
});

it('gathers an athlete’s old results, with the measures of the latest', () => {
  const reading = read([
    `${HEAD};Test date;Set 1;Set 2;Set 3`,
    'A;m;2008;60;172;21/09/2026;60;55;50',
    'A;m;2008;55;170;01/03/2026;50;45;40',
    'B;f;2009;50;160;21/09/2026;50;;40',
    'C;f;2009;50;160;21/09/2027;50;45;40',
  ]);
  expect(reading.entries[0]).toMatchObject({
    body: { weightKg: 60 },
    results: [
      { protocol: '3x45', day: '2026-09-21', counts: [60, 55, 50] },
      { day: '2026-03-01', counts: [50, 45, 40] },
    ],
  });
  expect(faults(reading)).toEqual(['4 set2 missing result', '5 testDay future result']);
});

it('refuses over 2,000 rows, and no fewer', () => {
  const rows = (count) => Array.from({ length: count }, (_, n) => `A${n};m;2008;58;172`);
  expect(read([HEAD, ...rows(2000)]).entries).toHaveLength(2000);
  for (const count of [2001, 50_000])
    expect(() => tableOf([HEAD, ...rows(count)].join('\n'))).toThrow('tooManyRows');
});

describe('importing again', () => {
  const member = (alias, given = {}) => ({ ...anAthlete({ alias, ...BODY, ...given }), typedAlias: alias });
  const outcome = (plan) => plan.arrivals.map(({ known, status }) => [known?.id, status]);

  it('updates whoever is there, keeping what the roster lacks', () => {
    const club = [member('Ana Ruiz', { legLengthCm: 90 }), member('B')];
    const plan = planImport(read(['Name;Weight (kg)', 'ana  RUIZ;60', 'B;58,5']), club, {});
    expect(outcome(plan)).toEqual([
      [club[0].id, 'updated'],
      [club[1].id, 'unchanged'],
    ]);
    expect(plan.arrivals[0].body).toEqual({ ...BODY, sex: 'male', weightKg: 60, legLengthCm: 90 });
  });

  it('keeps namesakes apart by their birth year', () => {
    const club = [member('JK'), member('JK', { birthYear: 2011 })];
    const plan = planImport(
      read([HEAD, 'JK;m;2011;40;150', 'JK;m;2008;60;172', 'JK;m;2014;30;130']),
      club,
      {},
    );
    expect(outcome(plan)).toEqual([
      [club[1].id, 'updated'],
      [club[0].id, 'updated'],
      [undefined, 'new'],
    ]);
  });

  it.each(['Ruiz, Jose;m;2008;60;172', 'José Ruiz;m;2009;60;172'])(
    'asks whether "%s" is someone in Club',
    (row) => {
      const club = [member('José Ruiz')];
      const reading = read([HEAD, row]);
      expect(planImport(reading, club, {})).toMatchObject({
        arrivals: [],
        lookalikes: [{ candidates: club }],
      });
      expect(outcome(planImport(reading, club, { 2: club[0].id }))).toEqual([[club[0].id, 'updated']]);
      expect(outcome(planImport(reading, club, { 2: SOMEONE_NEW }))).toEqual([[undefined, 'new']]);
    },
  );
});
