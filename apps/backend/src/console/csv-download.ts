import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

type Cell = string | number | null;

// Papa Parse's default pattern misses a formula that contains a line break or follows a space.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
// Where the list separator is a semicolon, Excel also starts a cell after one of these, quoted or not.
const EMBEDDED_FORMULA_PATTERN = /[;\t\r\n](?=[ "]*[=+\-@＝＋－＠])/g;

function escapeEmbeddedFormulas(cell: Cell): Cell {
  return typeof cell === 'string'
    ? cell.replace(EMBEDDED_FORMULA_PATTERN, (separator) => `${separator}'`)
    : cell;
}

/** The byte order mark makes Excel decode the file as UTF-8. */
export function formatCsv(rows: Cell[][]): string {
  const escapedRows = rows.map((row) => row.map(escapeEmbeddedFormulas));
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(escapedRows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export function sendCsv(reply: FastifyReply, fileName: string, rows: Cell[][]): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(formatCsv(rows));
}
