import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '../../../test/support/memoryStorage';
import { readDocument } from '../../../test/support/services';
import { BACKUP_VERSION } from '../../domain/backup/format';
import { readBackup } from '../../domain/backup/read';
import { countRecords } from '../../domain/backup/summary';
import { summariseGames } from '../../domain/batting';
import { dayAt } from '../../domain/days';
import { STORE_VERSION } from '../format';

// Every version's fixtures hold the same log, and a new version fails here until it has its own.
const versionsTo = (latest) => Array.from({ length: latest }, (_, index) => index + 1);
const fixture = (version, name) => readFileSync(`test/fixtures/v${version}/${name}.json`, 'utf8');

function expectTheFixtureLog(log) {
    expect(countRecords(log)).toEqual({ swings: 70, drill: 3, journal: 2, game: 2, rest: 1, set: 3 });
    expect(dayAt(log.months, '2027-01-05')).toMatchObject({
        meta: { goal: 50 },
        drillEntries: [
            { drillId: 'wall', amount: 40 },
            { drillId: 'catch', amount: 12.5 },
        ],
        journalEntries: [{ note: '振り始め⚾😤', nextFocus: '脇を締める', mood: 5, remindNext: true }],
    });
    expect(summariseGames(dayAt(log.months, '2027-01-03').games)).toMatchObject({
        outcomes: { W: 1, L: 0, T: 1 },
        batting: { atBats: 3, hits: 1 },
    });
    expect(log.drills.map(({ name }) => name)).toEqual(['壁当て', 'Playing catch', 'Shadow pitching']);
    expect(log.settings).toMatchObject({ defaultGoal: 150, reminderOn: true, reminderTime: '21:15' });
}

test.each(versionsTo(BACKUP_VERSION))('a backup of version %i opens', (version) => {
    expectTheFixtureLog(readBackup(fixture(version, 'backup')).log);
});

test.each(versionsTo(STORE_VERSION))('a store of version %i opens', async (version) => {
    const log = await readDocument(createMemoryStorage(JSON.parse(fixture(version, 'store'))));
    expectTheFixtureLog(log);
    expect(log.installation).toMatchObject({
        appearance: 'dark',
        lastExportOn: '2027-01-06',
        entitlement: { premium: true },
        account: { email: null },
    });
});
