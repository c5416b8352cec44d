import { randomInt, randomUUID } from 'node:crypto';

import { addListener } from '@reduxjs/toolkit';

import { createMemoryStorage } from './memoryStorage';
import { createBillingStandIn } from '../../dev/standIns/billing';
import { createRemindersStandIn } from '../../dev/standIns/reminders';
import { createDocumentStore } from '../../src/db/documentStore';
import { blankDocument } from '../../src/domain/document';
import { openLog } from '../../src/state/log/thunks';
import { announced } from '../../src/state/runtime/slice';
import { createAppStore } from '../../src/state/store';

/** `switches` are the dev entry's; any other key replaces that service. */
export function createTestServices({ language = 'en', switches = {}, ...overrides } = {}) {
    return {
        storage: createMemoryStorage(),
        device: {
            appVersion: '1.0.0',
            language: () => language,
            region: () => 'US',
            uuid: () => randomUUID(),
            randomUint32: () => randomInt(2 ** 32),
            haptic: jest.fn(),
            stayAwake: jest.fn(),
            allowRotation: jest.fn(),
            openSystemSettings: jest.fn(),
        },
        files: { shareJson: jest.fn(async () => {}), pick: jest.fn(async () => null) },
        printer: { sharePdf: jest.fn(async () => {}) },
        billing: createBillingStandIn(switches, createMemoryStorage()),
        reminders: createRemindersStandIn(switches),
        telemetry: { send: jest.fn(), onUncaughtError: jest.fn() },
        mail: { sendSignInCode: jest.fn(async () => {}) },
        AdSlot: null,
        ...overrides,
    };
}

const documentStoreOn = (storage) => createDocumentStore(storage, blankDocument(), randomUUID);

export const writeDocument = (storage, document) => documentStoreOn(storage).save(document);

/** What a relaunch would find. It reads a copy, because loading sweeps. */
export const readDocument = (storage) => documentStoreOn(createMemoryStorage(Object.fromEntries(storage.values))).load();

/** A store that keeps its `announcements`. */
export function createTestStore(services) {
    const store = Object.assign(createAppStore(services), { announcements: [] });
    store.dispatch(addListener({ actionCreator: announced, effect: ({ payload }) => void store.announcements.push(payload) }));
    return store;
}

/** The app without its screens. */
export async function openStore(services = createTestServices()) {
    const store = createTestStore(services);
    await store.dispatch(openLog());
    return store;
}
