import { readFileSync } from 'node:fs';

import fc from 'fast-check';

export const BACKUP_PATH = 'test/fixtures/v1/backup.json';
export const BACKUP_TEXT = readFileSync(BACKUP_PATH, 'utf8');

/** A file as the picker hands it over. */
export const fileOf = (text) => ({ size: Buffer.byteLength(text), text: async () => text });

/** The fixture with values set by path, such as `{ 'games.0.date': 'soon' }`. Undefined removes a key or an entry. */
export function backupWith(changes) {
    const file = JSON.parse(BACKUP_TEXT);
    for (const [path, value] of Object.entries(changes)) {
        const keys = path.split('.');
        const last = keys.pop();
        const parent = keys.reduce((node, key) => node[key], file);
        if (value === undefined && Array.isArray(parent)) parent.splice(Number(last), 1);
        else parent[last] = value;
    }
    return JSON.stringify(file);
}

function nodesOf(node, prefix = '') {
    if (typeof node !== 'object' || node === null) return [];
    return Object.entries(node).flatMap(([key, value]) => [
        { path: prefix + key, key, value },
        ...nodesOf(value, `${prefix}${key}.`),
    ]);
}

const NODES = nodesOf(JSON.parse(BACKUP_TEXT));
const ODD_NUMBERS = [0, -1, -20, 0.05, 7.5, 99, 100, 5000, 9999, 1e21];
const ODD_DATES = ['2027-02-29', '2024-02-29', '0001-01-01', '1800-01-01', '9999-12-31', '2027-01-08', '0000-01-01T00:00:00Z'];
const ODD_TEXTS = ['', ' ', '__proto__', 'constructor', '<b>{{count}}</b> $t(common.save)', '\ud83d', 'あ'.repeat(1001)];
const ODD_VALUES = [undefined, null, true, false, [], {}, ...ODD_NUMBERS, ...ODD_DATES, ...ODD_TEXTS];

const node = fc.constantFrom(...NODES);
const offset = fc.noBias(fc.nat(BACKUP_TEXT.length - 1));
const replacing = (valuesFor) =>
    node.chain((target) => fc.constantFrom(...valuesFor(target)).map((value) => backupWith({ [target.path]: value })));

/** The fixture with one fault in its text or its values. Some of these are still valid. */
export const damagedBackup = fc.noBias(
    fc.oneof(
        offset.map((end) => BACKUP_TEXT.slice(0, end)),
        fc
            .tuple(offset, fc.string({ maxLength: 2 }))
            .map(([at, text]) => BACKUP_TEXT.slice(0, at) + text + BACKUP_TEXT.slice(at + 1)),
        replacing(() => ODD_VALUES),
        replacing(({ value }) => ODD_VALUES.filter((odd) => typeof odd === typeof value)),
        replacing(({ key }) => NODES.filter((other) => other.key === key).map(({ value }) => value))
    )
);
