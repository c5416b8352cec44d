import type { DocumentStore } from './documentStore';
import type { LogDocument } from '../domain/document';

export interface SaveQueue {
    /** Resolves true once this document, or a later one, is on disk; false if it was given up. */
    add(document: LogDocument): Promise<boolean>;
    untilEmpty(): Promise<void>;
}

interface SaveRequest {
    document: LogDocument;
    settle(saved: boolean): void;
}

/** One save at a time, each taking in all that arrived meanwhile. A second failure in a row calls `onGiveUp`. */
export function createSaveQueue(store: DocumentStore, onGiveUp: (onDisk: LogDocument) => void): SaveQueue {
    const waiting: SaveRequest[] = [];
    let draining = Promise.resolve();

    async function drain(): Promise<void> {
        let isRetry = false;
        for (let newest = waiting.at(-1); newest; newest = waiting.at(-1)) {
            const covered = waiting.length;
            const saved = await store.save(newest.document).then(
                () => true,
                () => false
            );
            if (saved) {
                waiting.splice(0, covered).forEach(({ settle }) => settle(true));
            } else if (isRetry) {
                // Later changes were built on the failed one, so they go with it.
                waiting.splice(0).forEach(({ settle }) => settle(false));
                return onGiveUp(store.saved());
            }
            isRetry = !saved;
        }
    }

    return {
        add: (document) =>
            new Promise((settle) => {
                if (waiting.push({ document, settle }) === 1) draining = drain();
            }),
        untilEmpty: () => draining,
    };
}
