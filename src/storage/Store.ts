import type { Draft, Session, Settings } from '../types';
import { createEmitter, type Unsubscribe } from '../utils/emitter';
import { createDraft, isDraftExpired, parseDraft } from './draft';
import { DRAFT_KEY, SETTINGS_KEY, findPageIndices, getPageKey } from './keys';
import type { KeyValueStorage } from './KeyValueStorage';
import { parseJson } from './parseJson';
import { SessionPages } from './SessionPages';
import { normalizeSession } from './sessionSchema';
import { DEFAULT_SETTINGS, parseSettings, settingsSchema } from './settingsSchema';
import { createTaskQueue } from './taskQueue';

export type SettingsPatch = Partial<Omit<Settings, 'schemaVersion'>>;

export interface StoredData {
  /** The valid sessions, in storage order. */
  sessions: readonly Session[];
  settings: Settings;
  /** Null unless the stored draft is valid, unexpired and not already saved as a session. */
  draft: Draft | null;
  /** True if a corrupt page or record was skipped. It remains in storage. */
  hasUnreadableData: boolean;
}

/**
 * The app's persistent data. Operations run one at a time, in call order. A write rejects if the
 * storage fails, its input is invalid or `load` has not succeeded, and is safe to retry.
 */
export interface Store {
  /** Rejects, having written nothing, with the storage's read error or a `NewerSchemaError`. */
  load(): Promise<StoredData>;
  /** Inserts `session`, or replaces the one with its id. Resolves with the stored record. */
  saveSession(session: Session): Promise<Session>;
  /** Resolves with the deleted session, or null if no session has `id`. */
  deleteSession(id: string): Promise<Session | null>;
  /** Restores, in one write, those of `ids` that were deleted since `load` or `deleteAll`. */
  restoreSessions(ids: readonly string[]): Promise<Session[]>;
  /** Resolves with the complete settings. */
  updateSettings(patch: SettingsPatch): Promise<Settings>;
  /** Replaces the draft with `session` and the current time. */
  saveDraft(session: Session): Promise<void>;
  removeDraft(): Promise<void>;
  /** Removes the draft, the settings and every page, including corrupt ones. */
  deleteAll(): Promise<void>;
  /** Calls `listener` after each successful `deleteAll`. */
  onDeleteAll(listener: () => void): Unsubscribe;
}

export function createStore(storage: KeyValueStorage): Store {
  const enqueueTask = createTaskQueue();
  const deleteAllEmitter = createEmitter<void>();
  let isLoaded = false;
  let pages = new SessionPages(writeVersionedValue);
  let settings = DEFAULT_SETTINGS;
  let isVersionStored = false;

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return enqueueTask(() => {
      if (!isLoaded) {
        throw new Error('Store.load must succeed before a write.');
      }
      return write();
    });
  }

  async function writeSettings(patch: SettingsPatch): Promise<Settings> {
    const nextSettings = settingsSchema.parse({ ...settings, ...patch });
    await storage.setItem(SETTINGS_KEY, JSON.stringify(nextSettings));
    settings = nextSettings;
    isVersionStored = true;
    return settings;
  }

  /** Writes the settings first if they are absent, so that no data lacks a `schemaVersion`. */
  async function writeVersionedValue(key: string, value: unknown): Promise<void> {
    if (!isVersionStored) {
      await writeSettings({});
    }
    await storage.setItem(key, JSON.stringify(value));
  }

  async function loadPages(): Promise<SessionPages> {
    const loadedPages = new SessionPages(writeVersionedValue);
    for (const pageIndex of findPageIndices(await storage.getAllKeys())) {
      const text = await storage.getItem(getPageKey(pageIndex));
      // After an interrupted removal, iOS lists keys that have no value.
      if (text !== null) {
        loadedPages.addStoredPage(pageIndex, parseJson(text));
      }
    }
    return loadedPages;
  }

  async function loadDraft(): Promise<Draft | null> {
    const text = await storage.getItem(DRAFT_KEY);
    const draft = parseDraft(parseJson(text));
    if (draft && !isDraftExpired(draft, new Date()) && !pages.hasSession(draft.session.id)) {
      return draft;
    }
    if (text !== null) {
      // A failed cleanup must not block the launch. The next launch repeats it.
      await storage.removeItem(DRAFT_KEY).catch(() => undefined);
    }
    return null;
  }

  async function loadData(): Promise<StoredData> {
    isLoaded = false;
    const storedSettings = parseSettings(parseJson(await storage.getItem(SETTINGS_KEY)));
    settings = storedSettings ?? DEFAULT_SETTINGS;
    isVersionStored = storedSettings !== null;
    pages = await loadPages();
    const draft = await loadDraft();
    isLoaded = true;
    const { hasUnreadableData } = pages;
    return { sessions: pages.listSessions(), settings, draft, hasUnreadableData };
  }

  async function removeAllKeys(): Promise<void> {
    const pageKeys = findPageIndices(await storage.getAllKeys()).map(getPageKey);
    // A rejected removal may still remove the settings.
    isVersionStored = false;
    // The settings are last, so that pages left by an interruption keep their version.
    await storage.multiRemove([DRAFT_KEY, ...pageKeys, SETTINGS_KEY]);
    pages = new SessionPages(writeVersionedValue);
    settings = DEFAULT_SETTINGS;
    deleteAllEmitter.emit();
  }

  return {
    load: () => enqueueTask(loadData),
    saveSession: session =>
      enqueueWrite(async () => {
        const record = normalizeSession(session);
        await pages.saveSession(record);
        return record;
      }),
    deleteSession: id => enqueueWrite(() => pages.deleteSession(id)),
    restoreSessions: ids => enqueueWrite(() => pages.restoreSessions(ids)),
    updateSettings: patch => enqueueWrite(() => writeSettings(patch)),
    saveDraft: session =>
      enqueueWrite(() => writeVersionedValue(DRAFT_KEY, createDraft(session, new Date()))),
    removeDraft: () => enqueueWrite(() => storage.removeItem(DRAFT_KEY)),
    deleteAll: () => enqueueWrite(removeAllKeys),
    onDeleteAll: deleteAllEmitter.subscribe,
  };
}
