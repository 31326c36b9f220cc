import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

const block =
  (name: string) =>
  (...lines: string[]) =>
    [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');

export const vevent = block('VEVENT');
export const valarm = block('VALARM');
export const vtimezone = block('VTIMEZONE');
export const vcalendar = (...lines: string[]) => `${block('VCALENDAR')('VERSION:2.0', ...lines)}\r\n`;

/** An hour's event on 12 January 2027, with its title for a UID. */
export const appointment = (title: string, ...lines: string[]) =>
  vevent(...lines, `UID:${title}`, `SUMMARY:${title}`, 'DTSTART:20270112T150000Z', 'DTEND:20270112T160000Z');

/** A calendar host on loopback. Each address serves what its `answer` is at the time. */
export async function startCalendarHost(address = '127.0.0.1') {
  const feeds = new Map<string, { answer: string | Buffer | RequestListener; requests: number }>();
  const server = createServer((request, response) => {
    const feed = feeds.get(request.url!)!;
    feed.requests += 1;
    if (typeof feed.answer === 'function') feed.answer(request, response);
    else response.setHeader('Content-Type', 'text/calendar').end(feed.answer);
  });
  await once(server.listen(0, address), 'listening');
  return {
    publish(answer: string | Buffer | RequestListener, calendarId = 'family') {
      const secret = `private-${randomUUID()}`;
      const path = `/calendar/ical/${encodeURIComponent(calendarId)}/${secret}/basic.ics`;
      const feed = {
        answer,
        secret,
        requests: 0,
        url: `http://${address}:${(server.address() as AddressInfo).port}${path}`,
      };
      feeds.set(path, feed);
      return feed;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
