import { BACKUP_TEXT, backupWith } from '../../../test/support/backups';
import { logOf } from '../../../test/support/documents';
import { readBackup } from '../backup/read';
import { countRecords, isExportDue } from '../backup/summary';
import { writeBackup } from '../backup/write';
import { dayAt } from '../days';

const refusal = (reason, subject = '') => expect.objectContaining({ reason, subject });
const CLEAN = readBackup(BACKUP_TEXT);

test('writes back exactly the file that it read', () => {
    expect(JSON.parse(writeBackup({ ...logOf(), ...CLEAN.log }, '2027-01-06T12:00:00.000Z'))).toEqual(JSON.parse(BACKUP_TEXT));
});

test('counts each kind of record, and swings net of undos', () => {
    expect(countRecords(CLEAN.log)).toEqual({ swings: 70, drill: 3, journal: 2, game: 2, rest: 1, set: 3 });
});

describe('reads like the clean file', () => {
    const { plateAppearances, practiceSets } = JSON.parse(BACKUP_TEXT);
    test.each([
        ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
        ['CRLF and tabs', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replaceAll('\n', '\r\n')],
        ['a moment in another time zone', backupWith({ 'swingEntries.0.createdAt': '2026-12-31T18:00:00+09:00' })],
        ['a moment as a database writes it', backupWith({ 'drillEntries.0.createdAt': '2026-12-31 04:10:00-0500' })],
        ['unknown keys', backupWith({ entitlement: { premium: true }, 'games.0.result': 'W', 'settings.0.theme': 'dark' })],
        [
            'plate appearances and sets out of order',
            backupWith({ plateAppearances: plateAppearances.reverse(), practiceSets: practiceSets.reverse() }),
        ],
    ])('with %s', (_name, text) => expect(readBackup(text)).toEqual(CLEAN));
});

test('accepts a future date, a leap day, any id, and a note of 200 emoji', () => {
    const note = '😤'.repeat(200);
    const { log } = readBackup(
        backupWith({ 'journalEntries.0.date': '2096-02-29', 'journalEntries.0.id': '__proto__', 'journalEntries.0.note': note })
    );
    expect(dayAt(log.months, '2096-02-29')).toMatchObject({ meta: null, journalEntries: [{ id: '__proto__', note }] });
});

describe('refuses', () => {
    test.each([
        ['an empty file', ' \n', refusal('empty')],
        ['a CSV', 'date,count\n2027-01-05,20', refusal('notJson')],
        ['half a backup', BACKUP_TEXT.slice(0, 1500), refusal('notJson')],
        ['other JSON', '{"name":"hitofuri"}', refusal('notBackup')],
        ['null', 'null', refusal('notBackup')],
        ['version 0', backupWith({ schemaVersion: 0 }), refusal('notBackup')],
        ['a newer version, whatever its shape', '{"schemaVersion":2}', refusal('newerVersion', '2')],
        ['a day that sums below 0', backupWith({ 'swingEntries.0.count': -10 }), refusal('negativeDay', '2026-12-31')],
        ['two settings', backupWith({ 'settings.1': CLEAN.log.settings }), refusal('wrongShape', 'settings')],
    ])('%s', (_name, text, expected) => expect(() => readBackup(text)).toThrow(expected));

    test.each([
        ['games', 'wrongShape', undefined],
        ['settings', 'wrongShape', []],
        ['games[1]', 'wrongShape', null],
        ['swingEntries[1].count', 'wrongShape', 15],
        ['swingEntries[1].id', 'wrongShape', ''],
        ['games[0].id', 'wrongShape', '\ud83d'],
        ['dayMetas[0].goal', 'wrongShape', 5001],
        ['drills[0].unit', 'wrongShape', 'laps'],
        ['drills[0].name', 'wrongShape', '  '],
        ['drillEntries[1].amount', 'wrongShape', 7.5],
        ['practiceSets[0].items[1].defaultAmount', 'wrongShape', 0],
        ['practiceSets[0].swings', 'wrongShape', 55],
        ['practiceSets[1].items', 'wrongShape', []],
        ['journalEntries[0].note', 'wrongShape', 'a'.repeat(201)],
        ['journalEntries[0].mood', 'wrongShape', 6],
        ['games[0].teamScore', 'wrongShape', 100],
        ['plateAppearances[0].result', 'wrongShape', 'bunt'],
        ['settings[0].reminderTime', 'wrongShape', '24:00'],
        ['games[1].date', 'impossibleDate', '2027-02-29'],
        ['dayMetas[0].date', 'impossibleDate', '__proto__'],
        ['drillEntries[0].createdAt', 'impossibleMoment', '2027-02-30T10:00:00.000Z'],
        ['exportedAt', 'impossibleMoment', 'yesterday'],
        ['swingEntries[4].id', 'duplicateId', 'swing-1'],
        ['dayMetas[1].date', 'duplicateId', '2026-12-31'],
        ['drillEntries[2].drillId', 'brokenReference', 'constructor'],
        ['practiceSets[1].items[0].drillId', 'brokenReference', 'gone'],
        ['plateAppearances[3].gameId', 'brokenReference', 'gone'],
    ])('a fault at %s as %s, naming the place', (place, reason, value) => {
        const path = place.replace(/\[(\d+)\]/g, '.$1');
        expect(() => readBackup(backupWith({ [path]: value }))).toThrow(refusal(reason, place));
    });
});

test.each([
    ['an empty log', {}, null, false],
    ['a record 29 days old', { '2027-01-02': { swings: 10 } }, null, false],
    ['a record 30 days old', { '2027-01-01': { swings: 10 } }, null, true],
    ['an old day with only a goal', { '2026-06-01': {} }, null, false],
    ['an old export with nothing logged since', { '2026-06-01': { swings: 10 } }, '2026-06-01', false],
    [
        'an old export with only new records since',
        { '2026-06-01': { swings: 10 }, '2027-01-30': { swings: 10 } },
        '2026-06-02',
        false,
    ],
    ['an old export with an old record since', { '2026-06-03': { rest: true } }, '2026-06-02', true],
])('whether an export is due, for %s', (_name, days, lastExportOn, isDue) => {
    expect(isExportDue(logOf(days, { installation: { lastExportOn } }), '2027-01-31')).toBe(isDue);
});
