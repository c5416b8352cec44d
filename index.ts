import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createStoreBilling } from './platform/billing';
import { createDevice } from './platform/device';
import { files } from './platform/files';
import { createMail } from './platform/mail';
import { printer } from './platform/printer';
import { readPublisherSettings } from './platform/publisherSettings';
import { createReminders } from './platform/reminders';
import { createStorage } from './platform/storage';
import { createTelemetry } from './platform/telemetry';
import { createApp } from './src/createApp';

const { productIds, mailEndpoint, telemetryEndpoint } = readPublisherSettings();

registerRootComponent(
    createApp({
        storage: createStorage(),
        device: createDevice(),
        files,
        printer,
        billing: createStoreBilling(productIds),
        reminders: createReminders(),
        telemetry: createTelemetry(telemetryEndpoint),
        mail: createMail(mailEndpoint),
        AdSlot: null,
    })
);
