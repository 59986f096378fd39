import { PRINT_COLORS } from '../print-document';

const KETONE_MARK = '↑';

export const CARE_SHEET_TEMPLATE = `
{{#pages}}
<article class="columns-{{columnCount}}">
  {{> header}}
  {{#low}}
  <section class="low">
    <h2>{{title}}</h2>
    <div class="treatment">
      <p class="amount"><span><b>{{carbsG}}</b> {{gramsWord}}</span>{{fastSugar}}<small>{{source}}</small></p>
      <div>
        <ol>{{#steps}}<li>{{.}}</li>{{/steps}}</ol>
        <p class="signs">{{signs}}</p>
      </div>
    </div>
    <p class="unconscious"><b>{{unconscious}}</b><br>{{unconsciousSteps}}</p>
  </section>
  {{/low}}
  {{#hoursNotice}}<p class="hours">{{.}}</p>{{/hoursNotice}}
  {{#doses}}
  <div class="tables">
    {{#tables}}
    <section>
      <h2>{{title}}</h2>
      <p class="rule">{{rule}}</p>
      <table>
        <thead><tr>
          <th class="range"><b>{{heading}}</b>{{unit}}</th>
          {{#columns}}<th><b dir="auto">{{name}}</b>{{hours}}</th>{{/columns}}
        </tr></thead>
        <tbody>
          {{#rows}}
          <tr class="{{#isLow}}low-row{{/isLow}}{{#needsKetoneCheck}}ketones{{/needsKetoneCheck}}">
            <th>{{range}}{{#rangeUnit}} {{.}}{{/rangeUnit}}{{#needsKetoneCheck}}<small>${KETONE_MARK}</small>{{/needsKetoneCheck}}</th>
            {{#cells}}<td><b>{{amount}}</b> {{word}}</td>{{/cells}}
            {{#instruction}}<td class="instruction" colspan="{{columnCount}}">{{.}}</td>{{/instruction}}
          </tr>
          {{/rows}}
        </tbody>
      </table>
    </section>
    {{/tables}}
  </div>
  <p class="limits"><b>{{maxTotal}}</b><mark>${KETONE_MARK} {{ketones}}</mark> {{illness}}</p>
  {{/doses}}
  {{^doses}}<p class="no-tables">{{noTables}}</p>{{/doses}}
  <section class="phones unbroken">
    <h2>{{phonesTitle}}</h2>
    {{#contacts}}<p><bdi>{{name}}</bdi><b><bdi dir="ltr">{{phone}}</bdi></b></p>{{/contacts}}
    {{#blankContacts}}<p class="blank"></p>{{/blankContacts}}
  </section>
</article>
{{/pages}}`;

export const CARE_SHEET_CSS = `
body { font-size: 17px; line-height: 1.35; }
article + article { break-before: page; }
h2 { font-size: 20px; }

.low { margin-top: 10px; border: 2px solid ${PRINT_COLORS.veryLow}; border-radius: 12px; overflow: hidden; }
.low h2 { padding: 3px 14px 5px; background: ${PRINT_COLORS.veryLow}; color: ${PRINT_COLORS.onBrand}; }
.treatment { display: flex; align-items: center; gap: 12px; padding: 6px 14px; }
.amount { flex: none; min-width: 120px; text-align: center; font-size: 15px; font-weight: 700; color: ${PRINT_COLORS.veryLow}; }
.amount span, .amount small { display: block; }
.amount b { font-size: 46px; line-height: 1.1; }
.amount small { font-weight: 400; }
ol { padding-inline-start: 22px; }
li:first-child, li::marker { font-weight: 700; }
.signs { font-size: 14px; }
.unconscious { padding: 5px 14px; border-top: 1px solid ${PRINT_COLORS.veryLow}; background: ${PRINT_COLORS.lowContainer}; }

.hours { margin-top: 8px; padding: 2px; border-radius: 8px; text-align: center; font-weight: 700; background: ${PRINT_COLORS.text}; color: ${PRINT_COLORS.surface}; }
/* Heavy frames and a wide gap keep the eye from following a row into the other table. */
.tables { display: flex; gap: 36px; margin-top: 10px; }
.tables table { border: 3px solid ${PRINT_COLORS.brand}; }
.tables section { flex: 1; min-width: 0; }
.tables h2 { color: ${PRINT_COLORS.brand}; }
.rule { min-height: 63px; font-size: 15px; font-weight: 700; line-height: 19px; }
th, td { border: 1px solid ${PRINT_COLORS.inputBorder}; text-align: center; }
thead th { padding: 3px 2px; font-size: 13px; font-weight: 400; line-height: 1.25; background: ${PRINT_COLORS.brand}; color: ${PRINT_COLORS.onBrand}; }
thead b { display: block; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; font-size: 1.1em; line-height: 1.45; }
tbody th, td { height: 28px; line-height: 1; white-space: nowrap; }
tbody small { margin-inline-start: 2px; font-size: 12px; }
td { font-size: 14px; }
td b { font-size: 19px; }
td.instruction { font-size: 15px; font-weight: 700; }
tbody tr:nth-child(even) { background: ${PRINT_COLORS.background}; }
tbody tr.low-row { background: ${PRINT_COLORS.lowContainer}; color: ${PRINT_COLORS.veryLow}; }
tbody tr.ketones, mark { background: ${PRINT_COLORS.highContainer}; color: inherit; }
.range { width: 125px; }
.columns-1 tbody th, .columns-1 td { height: 29px; }
.columns-3 .tables, .columns-4 .tables { gap: 20px; }
.columns-3 .range, .columns-4 .range { width: 90px; }
.columns-3 tbody th, .columns-4 tbody th { font-size: 15px; }
.columns-4 thead th, .columns-4 td:not(.instruction) { font-size: 11px; }
.columns-4 td b { font-size: 16px; }
.hours + .tables tbody th, .hours + .tables td { height: 25px; }

.limits { margin-top: 7px; font-size: 14px; }
.limits b { display: block; margin-bottom: 2px; font-size: 17px; }
mark { font-weight: 700; }
.no-tables { margin: 24px 0; padding: 24px; border: 2px dashed; border-radius: 12px; text-align: center; font-size: 20px; font-weight: 700; }
.phones { display: flex; align-items: center; gap: 12px; margin-top: 9px; padding: 6px 12px; border: 2px solid ${PRINT_COLORS.brand}; border-radius: 12px; }
.phones h2 { flex: none; width: 58px; font-size: 16px; color: ${PRINT_COLORS.brand}; }
.phones p { flex: 1; min-width: 0; font-size: 14px; overflow-wrap: anywhere; }
.phones b { display: block; font-size: 18px; white-space: nowrap; }
`;
