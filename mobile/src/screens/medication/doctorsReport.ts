import { groupBy, unique } from '@porchlight/domain/core/lists';
import { byName, capitalised, counted, listed } from '@porchlight/domain/core/text';
import { dosesByDay, tallyDoses, type DaySpan, type LoggedDose } from '@porchlight/domain/medication/history';
import type { Medication } from '@porchlight/domain/medication/medication';
import { isOnOtherClock } from '@porchlight/domain/medication/schedule';
import { dayOf, type Day, type Moment } from '@porchlight/domain/time/moments';
import type { Printable } from '../../device/printer/port';
import type { Dates } from '../../state/dates';
import { PAPER_STYLES } from '../../theme/paper';
import { cityOf } from '../households/zoneWords';
import { tallyInWords, timesInWords } from './doseWords';
import { Markup, markup, type Content } from './markup';

export interface ReportContents {
  personName: string;
  span: DaySpan;
  all: readonly Medication[];
  /** Those within the span, oldest first. */
  doses: readonly LoggedDose[];
}

export const REPORT_NAME = 'Medication report';
/** Each column's heading and its share of the width. */
const MEDICATION_COLUMNS = { Medication: 37, Taken: 14, Skipped: 18, Missed: 16, 'Share taken': 15 };
const LOG_COLUMNS = { Date: 27, Due: 19, Medication: 31, Action: 23 };

function tabulated(columns: Record<string, number>, rows: readonly Content[][]): Markup {
  const headings = Object.entries(columns).map(([name, width]) => markup`<th style="width:${width}%">${name}</th>`);
  const body = rows.map((cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`);
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${body}</tbody></table>`;
}

/** Paper outlasts the year, so every date has one. */
function datedInFull(moment: Moment, dates: Dates): string {
  const day = dayOf(moment, dates.zone);
  const [date, year] = [dates.date(day), day.slice(0, 4)];
  return date.endsWith(year) ? date : `${date} ${year}`;
}

function medicationRows({ all, doses, span }: ReportContents, dates: Dates): Content[][] {
  const byMedication = groupBy(doses, (dose) => dose.medication.id);
  const wasCurrent = ({ createdAt, stoppedAt }: Medication): boolean =>
    dayOf(createdAt, dates.zone) <= span.to && (stoppedAt === null || dayOf(stoppedAt, dates.zone) >= span.from);
  return all
    .filter((medication) => byMedication.has(medication.id) || wasCurrent(medication))
    .sort(byName)
    .map((medication) => {
      const { id, name, dose, stoppedAt, timeZone } = medication;
      const own = byMedication.get(id) ?? [];
      const { taken, skipped, missed, asNeeded, percentTaken } = tallyDoses(own);
      const earlier = unique(own.flatMap(({ log }) => (log.dose === dose ? [] : (log.dose ?? []))));
      const isScheduled = percentTaken !== null;
      const facts = [
        dose,
        timesInWords(medication, dates),
        isOnOtherClock(medication, dates) && `${cityOf(timeZone)} time`,
        earlier.length > 0 && `earlier ${listed(earlier)}`,
        stoppedAt && `stopped ${datedInFull(stoppedAt, dates)}`,
      ];
      const about = markup`<strong>${name}</strong><br><span class="aside">${facts.filter(Boolean).join(' · ')}</span>`;
      const extra = asNeeded > 0 && markup`<br><span class="aside">+${asNeeded} extra</span>`;
      return isScheduled
        ? [about, [taken, extra], skipped, missed, `${percentTaken}%`]
        : [about, asNeeded, '–', '–', '–'];
    });
}

function logRows([day, doses]: [Day, LoggedDose[]], dates: Dates): Content[][] {
  const date = datedInFull(day, dates);
  return doses.map(({ medication, scheduledAt, log: { action, at, dose, asNeeded } }) => {
    const otherDay = dayOf(at, dates.zone) !== day && `, ${datedInFull(at, dates)}`;
    const when = action === 'taken' && markup` <span class="aside">${dates.time(at)}${otherDay}</span>`;
    return [
      date,
      asNeeded ? 'As needed' : dates.time(scheduledAt),
      markup`<bdi>${medication.name}</bdi> <span class="aside">${dose}</span>`,
      markup`<span class="${action === 'missed' && 'notable'}">${capitalised(action)}</span>${when}`,
    ];
  });
}

function summaryOf(doses: readonly LoggedDose[]): Content {
  const tally = tallyDoses(doses);
  if (doses.length === 0) return 'No doses were logged on these dates.';
  if (tally.total === 0) return markup`<strong>${counted(tally.asNeeded, 'dose')} taken as needed.</strong>`;
  const whole = counted(tally.total, tally.asNeeded > 0 ? 'scheduled dose' : 'dose');
  return markup`<strong>${tally.percentTaken}% of ${whole} taken.</strong><br>${tallyInWords(tally)}`;
}

/** The summary always covers every dose. A preview lists only the first `mostListed`. */
export function doctorsReport(contents: ReportContents, dates: Dates, mostListed = Infinity): Printable {
  const { personName, span, doses } = contents;
  const shown = doses.slice(0, mostListed);
  const leftOut = doses.length - shown.length;
  const months = groupBy(dosesByDay(shown, dates.zone), ([day]) => `${dates.monthName(day)} ${day.slice(0, 4)}`);
  const logs = [...months].map(([month, days]) => {
    const rows = days.flatMap((day) => logRows(day, dates));
    return markup`<section><h3>Doses in ${month}</h3>${tabulated(LOG_COLUMNS, rows)}</section>`;
  });
  const { source } = markup`<style>${new Markup(PAPER_STYLES)}</style>
    <article class="paper">
      <h2>${REPORT_NAME}</h2>
      <p class="who">${personName}</p>
      <p>${datedInFull(span.from, dates)} to ${datedInFull(span.to, dates)}</p>
      <p class="aside">
        Self-reported in Porchlight, and exported on ${datedInFull(dates.today, dates)}. Times are
        ${cityOf(dates.region.timeZone)} time. Missed means that nothing was logged within two hours.
      </p>
      <h3>Summary</h3>
      <p>${summaryOf(doses)}</p>
      ${tabulated(MEDICATION_COLUMNS, medicationRows(contents, dates))}
      ${logs}
      ${leftOut > 0 && markup`<h3>The PDF lists ${counted(leftOut, 'more dose')}</h3>`}
    </article>`;
  return { name: REPORT_NAME, html: source };
}
