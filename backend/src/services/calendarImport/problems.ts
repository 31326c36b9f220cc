import { LIMITS } from '@porchlight/domain/core/limits';
import { Refusal, refusal } from '@porchlight/domain/core/refusal';
import { counted } from '@porchlight/domain/core/text';

const COPY_SECRET = 'Copy “Secret address in iCal format” from the calendar’s settings';

export const webPageLink = refusal(
  422,
  'feed_web_link',
  `That links to Google Calendar’s web page, not to the calendar itself. ${COPY_SECRET}.`,
);
export const privateAddress = refusal(
  422,
  'feed_private_address',
  'That address is on a private network, which this server doesn’t fetch from. Use a public address, or import a file.',
);
export const signInPage = refusal(
  422,
  'feed_sign_in_page',
  `That is a web page, perhaps one for signing in, and not a calendar. ${COPY_SECRET}.`,
);
export const notACalendar = refusal(
  422,
  'feed_not_a_calendar',
  'That isn’t a calendar. Use an iCal address, or a file that ends in .ics.',
);
export const emptyBody = refusal(422, 'feed_empty', 'The calendar arrived empty. Try again, or export it afresh.');
export const cutOff = refusal(
  422,
  'feed_cut_off',
  'The calendar was cut off before its end. Try again, or export it afresh.',
);
export const zipped = refusal(422, 'feed_zipped', 'That is a .zip file. Unzip it, then import the .ics file inside.');
export const notUtf8 = refusal(
  422,
  'feed_encoding',
  'The calendar’s text encoding isn’t UTF-8. Export it afresh, or save it as UTF-8.',
);
export const tooLarge = refusal(
  413,
  'feed_too_large',
  `That calendar is over ${LIMITS.calendarBytes / 2 ** 20} MB. Split it, or remove its oldest events.`,
);
export const tooManyEvents = refusal(
  413,
  'feed_too_many_events',
  `That calendar has more than ${counted(LIMITS.calendarEvents, 'event')}. Split it, or remove its oldest events.`,
);
export const tooSlowToRead = refusal(
  413,
  'feed_too_slow',
  `That calendar takes more than ${LIMITS.calendarSeconds} seconds to read. Split it into smaller ones.`,
);
export const addressRefused = refusal(
  502,
  'feed_address_refused',
  `The calendar’s host doesn’t accept this address. It may have been reset, or be the public address of a private calendar. ${COPY_SECRET}.`,
);
export const hostTrouble = refusal(502, 'feed_host_trouble', 'The calendar’s host is having trouble. Try again later.');
export const hostUnreachable = refusal(
  502,
  'feed_unreachable',
  'The calendar’s host can’t be reached. Check the address, or try again later.',
);
export const untrustedHost = refusal(
  502,
  'feed_certificate',
  'The calendar’s host has a security certificate that can’t be trusted. Check the address, or import a file.',
);
export const timedOut = refusal(502, 'feed_timed_out', 'The calendar’s host took too long to answer. Try again later.');
export const redirectLoop = refusal(
  502,
  'feed_redirect_loop',
  `That address keeps redirecting and never reaches a calendar. ${COPY_SECRET}.`,
);

/** A host's answer that says how long to leave it alone. */
export class AskedToWait extends Refusal {
  constructor(
    { status, code, message }: Refusal,
    readonly retryAfter: string,
  ) {
    super(status, code, message);
  }
}
export const hostBusy = refusal(
  502,
  'feed_host_busy',
  'The calendar’s host has had too many requests. Wait a while, then try again.',
);

/** What is wrong with one event. The rest of its calendar is still imported. */
export class BrokenEvent extends Error {}
