import { screen } from 'expo-router/testing-library';

import { createAdStandIn } from '../../dev/standIns/ads';
import { launch, settle } from '../support/launch';
import { practiceLog, setsOf } from '../support/practice';
import { createTestServices, readDocument } from '../support/services';

const EXPIRY = new Date('2027-02-07T12:00:00').getTime();

const premiumLog = () =>
    practiceLog(
        {
            '2027-01-05': {
                swings: 40,
                drills: [{ drillId: 'tee', amount: 50 }],
                journals: [{}],
                games: [{ results: ['single'] }],
            },
        },
        {
            practiceSets: setsOf(5),
            installation: {
                entitlement: { premium: true, expiresAt: new Date(EXPIRY).toISOString(), productId: 'monthly', appUserId: '' },
            },
        }
    );

const offline = () => createTestServices({ switches: { store: 'offline' }, AdSlot: createAdStandIn({}) });

test('acceptance 11, Premium lapse: all 5 sets and all records remain, and the report is locked', async () => {
    const log = premiumLog();
    const app = await launch({ url: '/report', now: EXPIRY + 1, log });
    expect(screen.getByTestId('premium-lock')).toBeVisible();
    expect(screen.queryByTestId('make-pdf')).toBeNull();

    await app.relaunch({ url: '/sets' });
    expect(screen.getAllByTestId('set-card')).toHaveLength(5);
    const { months, drills, practiceSets } = log;
    expect(await readDocument(app.services.storage)).toMatchObject({
        months,
        drills,
        practiceSets,
        installation: { entitlement: { premium: false } },
    });
});

test('offline, the cached plan opens the report before its expiry and not after', async () => {
    const app = await launch({ url: '/report', now: EXPIRY - 3_600_000, log: premiumLog(), services: offline() });
    expect(screen.getByTestId('make-pdf')).toBeVisible();
    await app.relaunch({ url: '/report', now: EXPIRY });
    expect(screen.getByTestId('premium-lock')).toBeVisible();
});

test('ads return at the moment of expiry while the app is open', async () => {
    await launch({ url: '/games', now: EXPIRY - 100_000, log: premiumLog(), services: offline() });
    await settle(EXPIRY - 1 - Date.now());
    expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
    await settle(1);
    expect(screen.getByTestId('ad-slot')).toBeVisible();
});
