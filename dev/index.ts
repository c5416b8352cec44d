import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import './libraryWarnings';
import { createDevice } from '../platform/device';
import { files } from '../platform/files';
import { printer } from '../platform/printer';
import { createStorage } from '../platform/storage';
import { createApp } from '../src/createApp';
import { createAdStandIn } from './standIns/ads';
import { createBillingStandIn } from './standIns/billing';
import { createMailStandIn } from './standIns/mail';
import { createRemindersStandIn } from './standIns/reminders';
import { createTelemetryStandIn } from './standIns/telemetry';
import { withStorageSwitches } from './storageSwitches';
import { readSwitches } from './switches';

const switches = readSwitches();
const device = createDevice();
const storage = createStorage();

registerRootComponent(
    createApp({
        storage: withStorageSwitches(storage, device, switches),
        device,
        files,
        printer,
        billing: createBillingStandIn(switches, storage),
        reminders: createRemindersStandIn(switches, console.info),
        telemetry: createTelemetryStandIn(console.info),
        mail: switches.mail === 'none' ? null : createMailStandIn(console.info),
        AdSlot: createAdStandIn(switches),
    })
);
