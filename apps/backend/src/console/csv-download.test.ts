import { expect, test } from 'vitest';
import { formatCsv } from './csv-download';

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1\n2', '＝1+1'])(
  'the cell %j starts with an apostrophe',
  (cell) => {
    expect(formatCsv([[cell]])).toBe(`\ufeff"'${cell}"\r\n`);
  },
);

test('a formula after a semicolon inside a cell is escaped', () => {
  expect(formatCsv([['Mona;=1+1']])).toBe(`\ufeffMona;'=1+1\r\n`);
});

test('a hyphen inside a name is left as it is', () => {
  expect(formatCsv([['Al-Amin', 2018, null]])).toBe('\ufeffAl-Amin,2018,\r\n');
});
