import { decodeRoot, encodePage, encodeRoot, KEY_PREFIX, PAGE_PREFIX, type PageTable, ROOT_KEY, toPages } from './format';
import { type IsFarEnough, readDocument, readMonths } from './pageReader';
import { type LogDocument, type Months, withOlderMonths } from '../domain/document';
import type { KeyValueStorage } from '../services/storage';

export interface DocumentStore {
    /** Reads back as far as asked, or else every month. Rejects, having changed nothing, if it cannot. No save may be under way. */
    load(isFarEnough?: IsFarEnough): Promise<LogDocument>;
    /** The months that `load` left unread. Saves may go on meanwhile. It rejects as `load` does. */
    loadOlder(): Promise<Months>;
    /** All or nothing. Calls must not overlap. */
    save(document: LogDocument): Promise<void>;
    /** The document as last loaded or saved. */
    saved(): LogDocument;
    /** Every stored value that can still be read, as JSON, for rescuing a damaged store. */
    dump(): Promise<string>;
}

export function createDocumentStore(storage: KeyValueStorage, blank: LogDocument, uniqueId: () => string): DocumentStore {
    let document = blank;
    let table: PageTable = {};
    let isFreshInstall = false;
    let keysAtLaunch: string[] = [];
    // Held for as long as a save may have begun without them.
    let lateMonths: Months | null = null;

    const saved = (): LogDocument => (lateMonths ? withOlderMonths(document, lateMonths) : document);

    const readOne = async (key: string): Promise<string | null> => (await storage.read([key]))[0] ?? null;

    // A page left behind is harmless, and the next launch sweeps it.
    async function discardUnused(keys: readonly string[]): Promise<void> {
        const used = new Set(Object.values(table).flat());
        const unused = keys.filter((key) => !used.has(key));
        if (unused.length > 0) await storage.remove(unused).catch(() => undefined);
    }

    // A write that reports failure may still have landed, so the disk has the last word.
    async function writeRoot(pages: PageTable): Promise<void> {
        const root = encodeRoot(pages);
        try {
            await storage.write([[ROOT_KEY, root]]);
        } catch (error) {
            if ((await readOne(ROOT_KEY)) !== root) throw error;
        }
    }

    async function load(isFarEnough?: IsFarEnough): Promise<LogDocument> {
        const [root, keys] = await Promise.all([readOne(ROOT_KEY), storage.keys()]);
        if (root === null) {
            if (keys.some((key) => key.startsWith(KEY_PREFIX))) throw new Error('The root is missing');
            isFreshInstall = true;
            return document;
        }
        const pages = decodeRoot(root);
        document = await readDocument(storage, pages, blank, isFarEnough);
        table = pages;
        lateMonths = null;
        keysAtLaunch = keys.filter((key) => key.startsWith(PAGE_PREFIX));
        return document;
    }

    async function loadOlder(): Promise<Months> {
        const months = await readMonths(storage, table, document.unreadMonths);
        // Only now is the store known to be sound. In a damaged one, a stray page may be the last copy of its month.
        await discardUnused(keysAtLaunch);
        return (lateMonths = months);
    }

    async function save(next: LogDocument): Promise<void> {
        if (next.unreadMonths.some((name) => name in next.months)) throw new Error('A month was changed before it was read');
        // With a root written before any page, pages without a root always mean damage.
        if (isFreshInstall) await writeRoot({});
        isFreshInstall = false;

        const savedPages = toPages(saved());
        const writeId = uniqueId();
        const nextTable: PageTable = Object.fromEntries(next.unreadMonths.map((name) => [name, table[name] ?? []]));
        const entries: [string, string][] = [];
        for (const [name, page] of Object.entries(toPages(next))) {
            const keptKeys = page === savedPages[name] ? table[name] : undefined;
            const chunks = keptKeys
                ? []
                : encodePage(page).map((chunk, index): [string, string] => [`${PAGE_PREFIX}${name}/${writeId}/${index}`, chunk]);
            nextTable[name] = keptKeys ?? chunks.map(([key]) => key);
            entries.push(...chunks);
        }

        try {
            if (entries.length > 0) await storage.write(entries);
        } catch (error) {
            // On a full disk, half-written pages would otherwise block every later save.
            await discardUnused(entries.map(([key]) => key));
            throw error;
        }
        await writeRoot(nextTable);

        const formerKeys = Object.values(table).flat();
        document = next;
        table = nextTable;
        if (next.unreadMonths.length === 0) lateMonths = null;
        // Not awaited: keys are never reused, and the next tap's save should not wait for housekeeping.
        void discardUnused(formerKeys);
    }

    async function dump(): Promise<string> {
        const keys = (await storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
        const entries = await Promise.all(keys.map(async (key) => [key, await readOne(key).catch(() => null)]));
        return JSON.stringify(Object.fromEntries(entries));
    }

    return { load, loadOlder, save, saved, dump };
}
