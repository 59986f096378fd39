import { GLUCOSE_CLASSES } from '@miqdar/clinical';
import { PRINT_COLORS } from '../print-document';

const CLASS_COLOR_RULES = GLUCOSE_CLASSES.map(
  (name) =>
    `.${name} { --color: ${PRINT_COLORS[name]}; --container: ${PRINT_COLORS[`${name}Container`]}; }`,
).join('\n');

export const REPORT_CSS = `
@page { @bottom-center { content: counter(page) " / " counter(pages); direction: ltr; font: 10px Document; vertical-align: top; padding-top: 6px; } }
${CLASS_COLOR_RULES}
body { font-size: 12px; }
h2 { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; padding: 14px 0 5px; font-size: 14px; color: ${PRINT_COLORS.brand}; break-after: avoid; }
h2 bdi { margin: 0 4px; font-size: 12px; font-weight: 400; color: ${PRINT_COLORS.text}; }
small, time { font-size: 10px; font-weight: 400; color: ${PRINT_COLORS.textSecondary}; }
th, td { padding: 3px 4px; border-bottom: 1px solid ${PRINT_COLORS.border}; }
thead th { font-size: 11px; background: ${PRINT_COLORS.primaryContainer}; }
thead small { display: block; }

.reading { display: inline-block; padding: 0 3px; border-radius: 3px; font-size: 12px; white-space: nowrap; }
.reading small { font-size: 9px; font-weight: 700; line-height: 1; color: inherit; }
.reading.low, .reading.veryLow { background: var(--color); color: ${PRINT_COLORS.surface}; }
.reading.high, .reading.veryHigh { background: var(--container); }

.figures { display: flex; gap: 5px; margin-top: 12px; }
.figures p { flex: auto; padding: 7px 9px; border-radius: 10px; font-size: 11px; background: ${PRINT_COLORS.background}; }
.figures span { display: block; white-space: nowrap; }
.figures b { font-size: 25px; line-height: 1.25; }
.shares { display: flex; gap: 28px; }
.classes { flex: 7; }
.contexts { flex: 4; }
.number { width: 46px; text-align: end; }
.bar { width: 170px; }
.bar div { height: 10px; border-radius: 5px; background: var(--color, ${PRINT_COLORS.neutralContainer}); }

.legend { display: flex; align-items: center; gap: 3px; }
.legend svg { width: 16px; height: 12px; margin-inline-start: 8px; }
.chart { display: block; direction: ltr; }
.chart text { font-size: 11px; text-anchor: middle; fill: ${PRINT_COLORS.text}; }
.band { fill: ${PRINT_COLORS.inRangeContainer}; stroke: ${PRINT_COLORS.inRange}; stroke-width: 0.8; }
.grid { stroke: ${PRINT_COLORS.inputBorder}; stroke-opacity: 0.35; }
.axis { stroke: ${PRINT_COLORS.text}; }
.marker { fill: var(--color); }
.marker.high, .marker.veryHigh { fill: none; stroke: var(--color); }
.median { stroke: ${PRINT_COLORS.text}; stroke-width: 2.2; }

.median-label { font-weight: 700; }
.median-label rect { fill: ${PRINT_COLORS.surface}; stroke: ${PRINT_COLORS.text}; }

.settings { display: flex; justify-content: space-between; margin-bottom: 7px; }
.settings b { display: block; font-size: 13px; }
.period { width: 290px; }
.footnote { margin-top: 8px; line-height: 1.2; }

.logbook { break-before: page; font-size: 10px; line-height: 14px; white-space: nowrap; }
.logbook th, .logbook td { padding: 3px; border: 1px solid ${PRINT_COLORS.inputBorder}; vertical-align: top; }
.logbook thead th { padding: 1px 3px; vertical-align: middle; }
.logbook th small { display: block; }
.logbook .reading { line-height: 13px; vertical-align: top; }
.date { width: 58px; }
.totals { width: 112px; text-align: center; }
.logbook .total { padding-inline: 0; font-size: 10px; text-align: center; }
td.total { font-weight: 700; background: ${PRINT_COLORS.background}; }

.recheck { width: 190px; }
.note { display: grid; grid-template-columns: 112px minmax(0, 1fr); padding: 3px 4px; border-bottom: 1px solid ${PRINT_COLORS.border}; }
.note span span { display: inline-block; margin-inline-end: 16px; overflow-wrap: anywhere; }
`;
