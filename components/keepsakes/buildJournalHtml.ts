import { findAdventure } from '@/catalogue';
import {
  KIND_LABELS,
  MOOD_LABELS,
  UNKNOWN_ADVENTURE_TITLE,
  WEEKDAY_LABELS,
} from '@/constants/labels';
import { PALETTES } from '@/constants/palettes';
import { KINDS } from '@/domain/adventure';
import { buildMonthGrid, type MonthKey } from '@/domain/dates';
import { formatCount, formatMonth, formatWeekdayDate } from '@/domain/formatting';
import { countByKind } from '@/domain/history';
import type { Completion } from '@/domain/records';

const colors = PALETTES.light;

// The print engines on iOS cannot load the app's fonts or pictures, so the page uses neither.
const STYLES = `
@page { margin: 18mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.text}; font: 18pt/1.4 Georgia, 'Noto Serif', serif; }
h1, h2, p { margin: 0; }
header { padding: 22pt 26pt; border-radius: 18pt; color: ${colors.onPrimary}; background: linear-gradient(135deg, ${colors.primary}, ${colors.primaryGradientEnd}); }
h1 { font-size: 38pt; line-height: 1.2; }
table { width: 100%; table-layout: fixed; border-spacing: 4pt; margin: 12pt 0; text-align: center; font-family: Helvetica, Roboto, Arial, sans-serif; font-size: 16pt; }
td { padding: 4pt 0; border-radius: 8pt; }
.totals td { padding: 8pt 0; }
.totals b { display: block; font-size: 24pt; }
article { margin-top: 16pt; padding: 2pt 0 2pt 16pt; border-left: 6pt solid; break-inside: avoid; page-break-inside: avoid; }
h2 { font-size: 23pt; line-height: 1.25; }
.facts { color: ${colors.textSecondary}; }
.note { margin-top: 8pt; padding: 10pt 14pt; border-radius: 10pt; color: ${colors.text}; font-size: 20pt; white-space: pre-wrap; overflow-wrap: anywhere; }
${KINDS.map(
  (kind) => `.${kind} { color: ${colors[kind].text}; border-color: ${colors[kind].fill}; }
td.${kind}, .${kind} .note { background: ${colors[kind].surface}; }`,
).join('\n')}
`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCalendar(month: MonthKey, completions: readonly Completion[]): string {
  const rows = buildMonthGrid(month).map((week) => {
    const cells = week.map((date) => {
      const kind = completions.find((completion) => completion.date === date)?.kind;
      const day = date ? Number(date.slice(-2)) : '';
      return kind ? `<td class="${kind}"><b>${day} ✓</b></td>` : `<td>${day}</td>`;
    });
    return `<tr>${cells.join('')}</tr>`;
  });
  const headings = WEEKDAY_LABELS.map((label) => `<th>${label}</th>`).join('');
  return `<table><tr>${headings}</tr>${rows.join('')}</table>`;
}

function renderTotals(completions: readonly Completion[]): string {
  const counts = countByKind(completions);
  const cells = KINDS.map(
    (kind) => `<td class="${kind}"><b>${counts[kind]}</b>${KIND_LABELS[kind]}</td>`,
  );
  return `<table class="totals"><tr>${cells.join('')}</tr></table>`;
}

function renderEntry({ adventureId, date, kind, minutes, mood, note }: Completion): string {
  const title = findAdventure(adventureId)?.title ?? UNKNOWN_ADVENTURE_TITLE;
  const facts = [
    KIND_LABELS[kind],
    formatCount(minutes, 'minute'),
    mood && `Felt ${MOOD_LABELS[mood].toLowerCase()}`,
  ];
  return `<article class="${kind}">
<p class="facts">${formatWeekdayDate(date)}</p>
<h2>${escapeHtml(title)}</h2>
<p class="facts">${facts.filter(Boolean).join(' · ')}</p>
${note && `<p class="note">${escapeHtml(note)}</p>`}
</article>`;
}

/** Returns a large-print page of `completions`, which must be in `month` and in date order. */
export function buildJournalHtml(month: MonthKey, completions: readonly Completion[]): string {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>Daylark journal, ${formatMonth(month)}</title><style>${STYLES}</style></head>
<body>
<header><p>My Daylark journal</p><h1>${formatMonth(month)}</h1><p>${formatCount(completions.length, 'adventure')}</p></header>
${renderCalendar(month, completions)}
${renderTotals(completions)}
${completions.map(renderEntry).join('\n')}
</body>
</html>`;
}
