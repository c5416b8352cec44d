import Constants from 'expo-constants';

/** `expo.extra` in app.json. */
export interface PublisherSettings {
    productIds: { monthly: string; yearly: string };
    mailEndpoint?: string;
    telemetryEndpoint?: string;
}

export const readPublisherSettings = (): PublisherSettings => Constants.expoConfig?.extra as PublisherSettings;
