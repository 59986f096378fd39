/** Returns the words of a document's body, with its character references left as they are. */
export function extractBodyText(html: string): string {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/<[^>]*>|\p{Cf}/gu, ' ')
    .replace(/\s+/g, ' ');
}
