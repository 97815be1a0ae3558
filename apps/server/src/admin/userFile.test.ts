import { expect, it } from 'vitest';
import { parseUserFile } from './userFile';

const HEADER = 'name,email,role';
const ROW = 'Crew One,one@example.test,worker';

it.each([
  ['commas', `${HEADER}\n${ROW}\n`],
  ['semicolons', 'name;email;role\nCrew One;one@example.test;worker'],
  ['tabs', 'name\temail\trole\nCrew One\tone@example.test\tworker'],
  [
    'tabs around an empty cell',
    'id\tname\tteam\temail\trole\n\tCrew One\t\tone@example.test\tworker',
  ],
  ['quoted cells', '"name";"email";"role"\n"Crew One";"one@example.test";"worker"'],
  ['a sep= line', 'sep=^\r\nname^email^role\r\nCrew One^one@example.test^worker'],
  ['mixed line endings', `\r${HEADER}\r\n${ROW}\n`],
  [
    'another header case and order',
    'ROLE,E-mail address,Full Name\nworker,one@example.test,Crew One',
  ],
  ['extra columns', 'id;name;notes;email;role\n7;Crew One;days, nights;one@example.test;worker'],
  ['spaces', ' name , email , role \n "Crew\u00a0 One" , one@example.test\u200b , worker '],
  ['a line break in a cell', `${HEADER}\n"Crew\nOne",one@example.test,worker`],
  ['full-width letters', `${HEADER}\nCrew One,ｏｎｅ＠example.test,ｗｏｒｋｅｒ`],
  ['empty rows', `\n${HEADER}\n,,\n\n${ROW}\n , ,\n`],
  ['a title row', `Staff list; March\n\n${HEADER}\n${ROW}`],
  ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
])('reads a file with %s', (_name, text) => {
  expect(parseUserFile(text)).toMatchObject([
    { name: 'Crew One', email: 'one@example.test', role: 'worker', hasExtraCells: false },
  ]);
});

it.each([
  ['title and empty rows', `Staff\n\n${HEADER}\n\n${ROW}`, 5],
  ['a cell of several lines', `${HEADER}\n"Crew\n\nTwo",two@example.test,worker\n${ROW}`, 3],
  ['a sep= line', `sep=,\n${HEADER}\n${ROW}`, 2],
])('numbers a row as a spreadsheet does after %s', (_name, text, expectedRowNumber) => {
  expect(parseUserFile(text).at(-1)!.rowNumber).toBe(expectedRowNumber);
});

it.each([
  ['no content', '', 'Missing: name, email, role'],
  ['no header', ROW, 'Missing: name, email, role'],
  ['a missing column', 'name;email\nCrew One;one@example.test', 'Missing: role'],
  ['a repeated column', `${HEADER},E-mail\n${ROW}`, 'more than one email column'],
  ['an unclosed quotation mark', `${HEADER}\n\n"${ROW}\n${ROW}`, 'Row 3 has a misplaced'],
])('refuses a file with %s', (_name, text, expectedMessage) => {
  expect(() => parseUserFile(text)).toThrow(expectedMessage);
});
