import {
    decodePage,
    decodeRoot,
    encodePage,
    encodeRoot,
    fromPages,
    KEY_PREFIX,
    PAGE_PREFIX,
    type PageTable,
    ROOT_KEY,
    toPages,
} from './format';
import type { LogDocument } from '../domain/document';
import type { KeyValueStorage } from '../services/storage';

export interface DocumentStore {
    /** Rejects, having changed nothing, if the stored document cannot be read whole. */
    load(): Promise<LogDocument>;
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

    async function load(): Promise<LogDocument> {
        const [root, keys] = await Promise.all([readOne(ROOT_KEY), storage.keys()]);
        const pageKeys = keys.filter((key) => key.startsWith(PAGE_PREFIX));
        if (root === null) {
            if (keys.some((key) => key.startsWith(KEY_PREFIX))) throw new Error('The root is missing');
            isFreshInstall = true;
            return document;
        }
        const pages = decodeRoot(root);
        const reads = Object.entries(pages).map(async ([name, chunkKeys]): Promise<[string, object]> => [
            name,
            decodePage(await storage.read(chunkKeys)),
        ]);
        document = fromPages(await Promise.all(reads), blank);
        table = pages;
        await discardUnused(pageKeys);
        return document;
    }

    async function save(next: LogDocument): Promise<void> {
        // With a root written before any page, pages without a root always mean damage.
        if (isFreshInstall) await writeRoot({});
        isFreshInstall = false;

        const savedPages = toPages(document);
        const writeId = uniqueId();
        const nextTable: PageTable = {};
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
        // Not awaited: keys are never reused, and the next tap's save should not wait for housekeeping.
        void discardUnused(formerKeys);
    }

    async function dump(): Promise<string> {
        const keys = (await storage.keys()).filter((key) => key.startsWith(KEY_PREFIX));
        const entries = await Promise.all(keys.map(async (key) => [key, await readOne(key).catch(() => null)]));
        return JSON.stringify(Object.fromEntries(entries));
    }

    return { load, save, dump, saved: () => document };
}
