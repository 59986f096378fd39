import { MISSING_VALUE } from '../../../components/quantity-text';
import { CONTENT_WIDTH_PX } from '../print-document';
import { MARKER_PATHS } from './hourly-chart';

const READING =
  '{{#reading}}<b class="reading {{glucoseClass}}">{{value}}<small>{{mark}}</small></b>{{/reading}}';

const SUMMARY = `
{{#summary}}
<div class="figures">
  {{#figures}}<p>{{label}}<span><b dir="ltr">{{value}}</b> {{unit}}</span><small>{{caption}}</small></p>{{/figures}}
</div>
<div class="shares">
  <section class="classes">
    <h2>{{labels.byClass}}</h2>
    <table>{{#classes}}
      <tr>
        <th>{{label}}</th><td>{{range}}</td>
        <td class="bar"><div><div class="{{glucoseClass}}" style="width: {{percent}}%"></div></div></td>
        <td class="number"><b dir="ltr">{{percent}}%</b></td><td class="number"><small>({{count}})</small></td>
      </tr>
    {{/classes}}</table>
  </section>
  <section class="contexts">
    <h2>{{labels.byContext}}</h2>
    <table>{{#contexts}}
      <tr><th>{{label}}</th><td><small>{{readings}}</small></td><td class="number"><b>{{mean}}</b></td></tr>
    {{/contexts}}</table>
  </section>
</div>
{{/summary}}`;

const CHART = `
{{#chart}}
<section class="unbroken">
  <h2>{{labels.byHour}}<small class="legend">
    <svg><path class="marker high" d="M8 6${MARKER_PATHS.up}"/></svg>{{labels.high}}
    <svg><path class="marker inRange" d="M8 6${MARKER_PATHS.circle}"/></svg>{{labels.inRange}}
    <svg><path class="marker low" d="M8 6${MARKER_PATHS.down}"/></svg>{{labels.low}}
    <svg><path class="median" d="M1 6h14"/></svg>{{labels.median}}
    <svg><rect class="band" x="1" y="1" width="14" height="10"/></svg>{{labels.targetRange}}
  </small></h2>
  <svg class="chart" width="${CONTENT_WIDTH_PX}" height="{{height}}" role="img" aria-label="{{labels.byHour}}">
    <rect class="band" x="{{plot.left}}" y="{{band.y}}" width="{{plot.width}}" height="{{band.height}}"/>
    {{#valueTicks}}<path class="grid" d="M{{plot.left}} {{y}}h{{plot.width}}"/><text x="{{x}}" y="{{y}}" dy="4">{{label}}</text>{{/valueTicks}}
    {{#hourTicks}}<path class="grid" d="M{{x}} {{plot.top}}V{{plot.bottom}}"/><text x="{{x}}" y="{{plot.bottom}}" dy="16">{{label}}</text>{{/hourTicks}}
    <path class="axis" d="M{{plot.left}} {{plot.bottom}}h{{plot.width}}"/>
    {{#markers}}<path class="marker {{glucoseClass}}" d="M{{x}} {{y}}{{path}}"/>{{/markers}}
    {{#medians}}<path class="median" d="M{{startX}} {{y}}H{{endX}}"/>
      <g class="median-label" transform="translate({{labelX}} {{y}})"><rect x="-14" y="-8" width="28" height="16" rx="4"/><text y="4">{{label}}</text></g>
    {{/medians}}
  </svg>
</section>
{{/chart}}`;

const FACTORS = `
{{#factors}}
<section class="factors">
  <h2>{{labels.factors}}</h2>
  <div class="settings">{{#settings}}<p><small>{{label}}</small><b>{{value}}</b></p>{{/settings}}</div>
  <table>
    <thead><tr><th class="period"></th>{{#columns}}<th>{{label}}<small>{{unit}}</small></th>{{/columns}}</tr></thead>
    {{#rows}}<tr><th><bdi>{{name}}</bdi> <small>{{hours}}</small></th>{{#values}}<td><b>{{.}}</b></td>{{/values}}</tr>{{/rows}}
  </table>
</section>
{{/factors}}
<p class="footnote"><small>{{labels.footnote}}</small></p>`;

const LOGBOOK = `
<div class="logbook">
{{#logbookTables}}
<section class="unbroken">
  <h2><span>{{labels.logbook}} <bdi>{{personName}}</bdi></span><small>{{labels.logbookLegend}}</small></h2>
  <table>
    <thead>
      <tr>
        <th class="date" rowspan="2">{{labels.date}}</th>
        {{#slots}}<th rowspan="2">{{name}}<small><bdi dir="ltr">{{hours}}</bdi></small></th>{{/slots}}
        <th class="totals" colspan="3">{{labels.dayTotal}}</th>
      </tr>
      <tr><th class="total">{{labels.carbs}}</th><th class="total">{{labels.rapid}}</th><th class="total">{{labels.basal}}</th></tr>
    </thead>
    {{#days}}
    <tr>
      <th>{{date}}<small>{{weekday}}</small></th>
      {{#cells}}<td>{{#lines}}<p>{{#time}}<time>{{.}}</time> {{/time}}${READING}{{amounts}}</p>{{/lines}}</td>{{/cells}}
      {{#totals}}<td class="total">{{.}}</td>{{/totals}}
    </tr>
    {{/days}}
  </table>
</section>
{{/logbookTables}}
</div>`;

const LOWS = `
<section class="lows">
  <h2><span>{{labels.lows}} <bdi>{{personName}}</bdi></span></h2>
  {{#lows.length}}
  <table>
    <thead><tr>
      <th>{{labels.date}}</th><th>{{labels.time}}</th><th>{{labels.glucose}}</th>
      <th>{{labels.occasion}}</th><th>{{labels.carbs}}</th><th class="recheck">{{labels.recheck}}</th>
    </tr></thead>
    {{#lows}}
    <tr>
      <th>{{date}}</th><td>{{time}}</td><td>${READING}</td><td>{{occasion}}</td><td>{{carbs}}</td>
      <td>{{#recheck}}<time>{{time}}</time> ${READING}{{/recheck}}{{^recheck}}${MISSING_VALUE}{{/recheck}}</td>
    </tr>
    {{/lows}}
  </table>
  {{/lows.length}}
  {{^lows}}<p>{{labels.noLows}}</p>{{/lows}}
</section>`;

const NOTES = `
{{#notes.length}}
<section class="notes">
  <h2><span>{{labels.notes}} <bdi>{{personName}}</bdi></span></h2>
  {{#notes}}
  <div class="unbroken"><p class="note"><b>{{date}}</b><span>{{#items}}<span><time>{{time}}</time> <bdi>{{note}}</bdi></span>{{/items}}</span></p></div>
  {{/notes}}
</section>
{{/notes.length}}`;

export const REPORT_TEMPLATE = `{{> header}}${SUMMARY}${CHART}${FACTORS}${LOGBOOK}${LOWS}${NOTES}`;
