import { feedAddress, importReply, type FeedChoices, type ImportReply } from '@porchlight/domain/calendar/feed';
import type { Snapshot } from '@porchlight/domain/calendar/snapshot';
import { parseInput } from '@porchlight/domain/core/refusal';
import { z } from 'zod';
import type { SyncEngine } from '../offline/engine';
import { callFor } from './online';
import type { Call } from './transport';

const pasted = z.object({ url: feedAddress });

/** A household's imports. Each resolves once its events are on this device. */
export class CalendarImports {
  constructor(
    private readonly engine: SyncEngine,
    private readonly householdId: string,
  ) {}

  async add(url: string, choices: FeedChoices): Promise<ImportReply> {
    return this.run('', { body: { ...choices, ...parseInput(pasted, { url }) } });
  }

  async refresh(feedId: string, url?: string): Promise<ImportReply> {
    return this.run(`/${feedId}/refresh`, { body: url === undefined ? {} : parseInput(pasted, { url }) });
  }

  /** With an `id`, the file updates that calendar. */
  upload(
    bytes: ArrayBuffer,
    choices: Pick<FeedChoices, 'colour' | 'visibility'> | { id: string },
  ): Promise<ImportReply> {
    return this.run(`/file?${new URLSearchParams(choices).toString()}`, { body: bytes, contentType: 'text/calendar' });
  }

  async sendSnapshots(feedId: string, snapshots: readonly Snapshot[]): Promise<void> {
    for (const body of snapshots) await this.run(`/${feedId}/snapshot`, { body });
  }

  private async run(suffix: string, call: Pick<Call, 'body' | 'contentType'>): Promise<ImportReply> {
    const path = `/households/${this.householdId}/calendar-feeds${suffix}`;
    const reply = await callFor(importReply, this.engine, { ...call, method: 'post', path, timeoutMs: 180_000 });
    await this.engine.refresh(this.householdId);
    return reply;
  }
}
