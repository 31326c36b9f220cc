import { LIMITS } from '@porchlight/domain/core/limits';
import ICAL from 'ical.js';
import type { Pacer } from '../pacing';
import * as problems from './problems';

const TEXT_PROPERTIES = [
  'UID',
  'SUMMARY',
  'LOCATION',
  'DESCRIPTION',
  'TZID',
  'NAME',
  'X-WR-CALNAME',
  'X-WR-TIMEZONE',
] as const;
// prettier-ignore
const RAW_PROPERTIES = [
  'DTSTART', 'DTEND', 'DURATION', 'RRULE', 'RDATE', 'EXDATE', 'EXRULE', 'RECURRENCE-ID', 'SEQUENCE', 'STATUS', 'CLASS',
  'ATTENDEE', 'ACTION', 'TRIGGER', 'TZOFFSETFROM', 'TZOFFSETTO',
] as const;
export type PropertyName = (typeof TEXT_PROPERTIES)[number] | (typeof RAW_PROPERTIES)[number];
const WANTED = new Set<string>([...TEXT_PROPERTIES, ...RAW_PROPERTIES]);

// ical.js unescapes text for us. It would also rewrite dates by their VALUE parameter, which real files get wrong.
const DESIGN = {
  ...ICAL.design.icalendar,
  value: { text: (ICAL.design.icalendar.value as { text: object }).text },
  property: Object.fromEntries(TEXT_PROPERTIES.map((name) => [name.toLowerCase(), { defaultType: 'text' }])),
};

export interface Property {
  value: string;
  /** By lower-case name. */
  parameters: Record<string, string | undefined>;
}

export interface Component {
  name: string;
  properties: Partial<Record<PropertyName, Property[]>>;
  children: Component[];
  /** The properties whose lines couldn't be read, and `END` if it was never closed. */
  damaged: string[];
}

export function valueOf(component: Component, name: PropertyName): string {
  return component.properties[name]?.[0]?.value.trim() ?? '';
}

function linesOf(bytes: Buffer): string[] {
  if (bytes.toString('latin1', 0, 2) === 'PK') throw problems.zipped();
  // A line may be folded in the middle of a character, so it is unfolded before it is decoded.
  const unfolded = Buffer.from(bytes.toString('latin1').replace(/(?:\r{0,2}\n|\r)[ \t]|\0/g, ''), 'latin1');
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(unfolded).trim();
  } catch {
    throw problems.notUtf8();
  }
  if (text === '') throw problems.emptyBody();
  if (text.startsWith('<')) throw problems.signInPage();
  if ((text.match(/^BEGIN:VEVENT/gim)?.length ?? 0) > LIMITS.calendarEvents) throw problems.tooManyEvents();
  return text.split(/[\r\n]+/);
}

/** The parser's time grows with the square of a line's parameters. */
const OVERLONG_PARAMETERS = /^(?:[^:"]|"[^"]{0,2000}"){2000}/;

/** Outlook and others leave off the quotes that a zone such as `(UTC+01:00) Amsterdam, Berlin` needs for its colon. */
const UNQUOTED_ZONE = /;TZID=([^";:]{0,80}(?:[+-]\d\d?:\d\d(?!\d)|:\/\/)[^";:]{0,120})(?=[;:])/i;

function addProperty(component: Component, name: PropertyName, line: string): void {
  if (name === 'ATTENDEE' && !/DECLINED/i.test(line)) return;
  try {
    if (line.length > 2000 && OVERLONG_PARAMETERS.test(line)) throw new problems.BrokenEvent();
    const mended = line[name.length] === ';' ? line.replace(UNQUOTED_ZONE, ';TZID="$1"') : line;
    const [, parameters, , value] = ICAL.parse.property(mended, DESIGN) as [
      string,
      Property['parameters'],
      string,
      unknown,
    ];
    (component.properties[name] ??= []).push({ value: String(value), parameters });
  } catch {
    component.damaged.push(name);
  }
}

/** How deep each component that we read sits. */
const DEPTHS = new Map(Object.entries({ VCALENDAR: 0, VEVENT: 1, VTIMEZONE: 1, VALARM: 2, STANDARD: 2, DAYLIGHT: 2 }));
const DEEPEST = 8;

/** The VCALENDARs in a file. It is parsed a line at a time, so that a bad line harms only its own event. */
export async function readComponents(bytes: Buffer, pacer: Pacer): Promise<Component[]> {
  const calendars: Component[] = [];
  const open: Component[] = [];
  const abandonFrom = (depth: number): void => open.splice(depth).forEach((unclosed) => unclosed.damaged.push('END'));

  await pacer.each(linesOf(bytes), (line) => {
    const nameEnds = line.search(/[;:]|$/);
    const name = line.slice(0, nameEnds).trim().toUpperCase();
    if (name !== 'BEGIN' && name !== 'END') {
      const current = open.at(-1);
      if (current && WANTED.has(name)) addProperty(current, name as PropertyName, line);
      return;
    }
    const kind = line
      .slice(nameEnds + 1)
      .trim()
      .toUpperCase();
    if (name === 'END') {
      const depth = open.findLastIndex((component) => component.name === kind);
      if (depth < 0) return;
      abandonFrom(depth + 1);
      open.pop();
    } else if (kind === 'VCALENDAR' || open.length > 0) {
      abandonFrom(DEPTHS.get(kind) ?? DEEPEST);
      const component: Component = { name: kind, properties: {}, children: [], damaged: [] };
      (open.at(-1)?.children ?? calendars).push(component);
      open.push(component);
    }
  });
  abandonFrom(0);
  if (calendars.length === 0) throw problems.notACalendar();
  if (calendars.some((calendar) => calendar.damaged.includes('END'))) throw problems.cutOff();
  return calendars;
}
