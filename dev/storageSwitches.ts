import { buildSample, SAMPLES } from './samples';
import type { Switches } from './switches';
import { createDocumentStore } from '../src/db/documentStore';
import { toDateKey } from '../src/domain/dates';
import { blankDocument } from '../src/domain/document';
import type { Device } from '../src/services/device';
import type { KeyValueStorage } from '../src/services/storage';

const MONTH_PAGE_KEY = /\/page\/\d{4}-/;

async function plantSample(storage: KeyValueStorage, device: Device, { sample, seed }: Switches): Promise<void> {
    // The keys tell that a log has records without the cost of loading it twice.
    if (!sample || !(sample in SAMPLES) || (await storage.keys()).some((key) => MONTH_PAGE_KEY.test(key))) return;
    const store = createDocumentStore(storage, blankDocument(device.language()), device.uuid);
    const current = await store.load();
    if (current.drills.length > 0 || current.practiceSets.length > 0) return;
    await store.save(buildSample(SAMPLES[sample], { today: toDateKey(Date.now()), seed: Number(seed ?? 1), base: current }));
}

/** The real storage, with the `sample` and `storage` switches applied. */
export function withStorageSwitches(storage: KeyValueStorage, device: Device, switches: Switches): KeyValueStorage {
    return {
        ...storage,
        async claim(onWaiting) {
            await storage.claim(onWaiting);
            await plantSample(storage, device, switches);
        },
        write: switches.storage === 'fail' ? () => Promise.reject(new Error('The disk is full')) : storage.write,
    };
}
