import { unescape } from 'node:querystring';
import { invalid } from '@porchlight/domain/core/refusal';
import { webPageLink } from './problems';

/** An address as it was pasted, in the one form that we fetch and compare. */
export function tidyAddress(pasted: string): string {
  const bare = pasted.replace(/[\u200b-\u200f\u202a-\u202e]/g, '').replace(/^[\s<"'“]+|[\s>"'”]+$/g, '');
  const hasScheme = /^[a-z][a-z\d+-]*:(?!\d)/i.test(bare);
  const text = hasScheme ? bare.replace(/^webcals?:/i, 'https:') : `https://${bare}`;
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!url || !/^https?:$/.test(url.protocol) || (!hasScheme && (url.username !== '' || !url.hostname.includes('.')))) {
    throw invalid('url', 'That isn’t a web address. It should start with https:// or webcal://.');
  }
  const isGoogle =
    /(^|\.)google\.com$/.test(url.hostname) &&
    (url.hostname.startsWith('calendar.') || url.pathname.startsWith('/calendar'));
  const isEmbed = url.pathname.endsWith('/calendar/embed') && url.searchParams.has('src');
  if (isEmbed || (isGoogle && !url.pathname.includes('/ical/'))) throw webPageLink();
  url.hash = '';
  return url.href;
}

/** Google puts a calendar's id, which for a person's own is their email address, in its iCal address. */
export function ownerNamedIn(address: string): string | undefined {
  const id = /\/calendar\/ical\/([^/]+)\//.exec(address)?.[1];
  return id && unescape(id);
}
