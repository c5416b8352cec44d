import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { Linking, Platform } from 'react-native';

import { LANGUAGES } from '../src/domain/records';
import type { Device, Haptic } from '../src/services/device';

const AWAKE_TAG = 'practice';

const HAPTICS: Record<Haptic, () => Promise<void>> = {
    // Heavy, to be felt through a batting glove.
    tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    undo: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** A device may lack or refuse these comforts; logging must go on without them. */
const bestEffort = (request: Promise<unknown>): void => void request.catch(() => undefined);

export function createDevice(): Device {
    let sleepTimer: ReturnType<typeof setTimeout> | undefined;
    return {
        appVersion: Constants.expoConfig?.version ?? '',
        language: () =>
            getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? 'en',
        region: () => getLocales()[0].regionCode,
        uuid: randomUUID,
        randomUint32: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0),
        haptic: (kind) => bestEffort(HAPTICS[kind]()),
        stayAwake(milliseconds) {
            if (sleepTimer === undefined) bestEffort(activateKeepAwakeAsync(AWAKE_TAG));
            clearTimeout(sleepTimer);
            sleepTimer = setTimeout(() => {
                sleepTimer = undefined;
                bestEffort(deactivateKeepAwake(AWAKE_TAG));
            }, milliseconds);
        },
        allowRotation(allowed) {
            if (Platform.OS !== 'web') bestEffort(allowed ? unlockAsync() : lockAsync(OrientationLock.PORTRAIT_UP));
        },
        openSystemSettings() {
            if (Platform.OS !== 'web') bestEffort(Linking.openSettings());
        },
    };
}
