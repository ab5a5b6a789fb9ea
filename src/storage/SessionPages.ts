import * as z from 'zod';

import type { Session } from '../types';
import { getPageKey } from './keys';
import { sessionSchema } from './sessionSchema';

/** A full page with the longest notes stays below Android's read limit of 2 MB per value. */
export const PAGE_CAPACITY = 2000;

interface Page {
  index: number;
  /** Includes the records that failed validation, so that each write preserves them. */
  records: readonly unknown[];
}

interface RecordLocation {
  page: Page;
  session: Session;
}

type WriteValue = (key: string, value: unknown) => Promise<void>;

/**
 * The in-memory copy of the stored session pages. Each change writes exactly one page, and the
 * copy is updated only after that write succeeds. Calls must not overlap.
 */
export class SessionPages {
  /** True if a page or record passed to `addStoredPage` was corrupt. */
  hasUnreadableData = false;

  private readonly writeValue: WriteValue;
  private readonly locationsById = new Map<string, RecordLocation>();
  private readonly deletedSessionsById = new Map<string, Session>();
  /** The page that receives new records, or null if the last page is absent or corrupt. */
  private lastPage: Page | null = null;
  private nextPageIndex = 0;

  constructor(writeValue: WriteValue) {
    this.writeValue = writeValue;
  }

  /** Adds the parsed `value` of the page at `index`. Pages must be added in ascending order. */
  addStoredPage(index: number, value: unknown): void {
    const page = Array.isArray(value) ? { index, records: value } : null;
    this.lastPage = page;
    this.nextPageIndex = index + 1;
    if (page === null) {
      this.hasUnreadableData = true;
      return;
    }
    page.records.forEach((record: unknown) => {
      if (z.validate(sessionSchema, record) && !this.hasSession(record.id)) {
        this.locationsById.set(record.id, { page, session: record });
      } else {
        this.hasUnreadableData = true;
      }
    });
  }

  hasSession(id: string): boolean {
    return this.locationsById.has(id);
  }

  listSessions(): Session[] {
    return Array.from(this.locationsById.values(), location => location.session);
  }

  async saveSession(session: Session): Promise<void> {
    const location = this.locationsById.get(session.id);
    if (location === undefined) {
      await this.appendSessions([session]);
      return;
    }
    const { page } = location;
    const records = page.records.map(record => (record === location.session ? session : record));
    await this.writePage(page, records);
    location.session = session;
  }

  async deleteSession(id: string): Promise<Session | null> {
    const location = this.locationsById.get(id);
    if (location === undefined) {
      return null;
    }
    const { page, session } = location;
    const records = page.records.filter(record => record !== session);
    await this.writePage(page, records);
    this.locationsById.delete(id);
    this.deletedSessionsById.set(id, session);
    return session;
  }

  async restoreSessions(ids: readonly string[]): Promise<Session[]> {
    const sessions = [...this.deletedSessionsById.values()].filter(({ id }) => ids.includes(id));
    if (sessions.length > 0) {
      await this.appendSessions(sessions);
    }
    return sessions;
  }

  /**
   * A rejected write may still reach the disk. Only the last page is appended to, and a new page
   * stays the last even if its write fails, so a retry overwrites that copy and cannot add another.
   */
  private async appendSessions(sessions: readonly Session[]): Promise<void> {
    if (this.lastPage === null || this.lastPage.records.length + sessions.length > PAGE_CAPACITY) {
      this.lastPage = { index: this.nextPageIndex, records: [] };
      this.nextPageIndex += 1;
    }
    const page = this.lastPage;
    await this.writePage(page, [...page.records, ...sessions]);
    for (const session of sessions) {
      this.locationsById.set(session.id, { page, session });
      this.deletedSessionsById.delete(session.id);
    }
  }

  private async writePage(page: Page, records: readonly unknown[]): Promise<void> {
    await this.writeValue(getPageKey(page.index), records);
    page.records = records;
  }
}
