import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '@porchlight/domain/core/limits';
import { Refusal } from '@porchlight/domain/core/refusal';
import axios, { type AxiosResponse } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import * as problems from './problems';

/** Gets a calendar's bytes, or throws a refusal that names the cause and never the address. */
export type FeedFetcher = (address: string) => Promise<Buffer>;

function problemWithAnswer({ status, headers }: AxiosResponse): Refusal {
  if (status < 500 && status !== 429 && status !== 408) return problems.addressRefused();
  const problem = status === 429 ? problems.hostBusy() : problems.hostTrouble();
  const retryAfter: unknown = headers['retry-after'];
  return typeof retryAfter === 'string' ? new problems.AskedToWait(problem, retryAfter) : problem;
}

/** The error itself holds the address many times over, so it goes no further than here. */
function problemWithRequest({ code = '', message }: NodeJS.ErrnoException, hadAnswered: boolean): Refusal {
  if (message.includes('is not allowed')) return problems.privateAddress();
  if (message.includes('maxContentLength')) return problems.tooLarge();
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') return problems.redirectLoop();
  if (/CERT|SIGNATURE/.test(code)) return problems.untrustedHost();
  return hadAnswered ? problems.cutOff() : problems.hostUnreachable();
}

export function feedFetcher(
  allowIPAddressList: string[],
  timeLimit: () => AbortSignal = () => AbortSignal.timeout(LIMITS.calendarSeconds * 1000),
): FeedFetcher {
  // The agents check each connection's address after DNS, and so each redirect too.
  const client = axios.create({
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList }),
    proxy: false,
    maxRedirects: 8,
    maxContentLength: LIMITS.calendarBytes,
    responseType: 'stream',
    validateStatus: null,
    headers: { Accept: 'text/calendar, */*', 'User-Agent': 'Porchlight' },
  });
  return async (address) => {
    const signal = timeLimit();
    let answer: AxiosResponse<Readable> | undefined;
    try {
      answer = await client.get<Readable>(address, { signal });
      if (answer.status >= 300) throw problemWithAnswer(answer);
      if (Number(answer.headers['content-length']) > LIMITS.calendarBytes) throw problems.tooLarge();
      return await buffer(answer.data);
    } catch (error) {
      (answer?.request as { destroy(): void } | undefined)?.destroy();
      if (error instanceof Refusal) throw error;
      throw signal.aborted ? problems.timedOut() : problemWithRequest(error as Error, answer !== undefined);
    }
  };
}
