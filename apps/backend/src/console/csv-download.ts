import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';

// Papa Parse's default pattern misses a formula that contains a line break or follows a space.
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** The byte order mark makes Excel decode the file as UTF-8. */
export function sendCsv(reply: FastifyReply, fileName: string, rows: unknown[][]): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('Content-Disposition', `attachment; filename="${fileName}"`)
    .send(`${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`);
}
