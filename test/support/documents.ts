import { randomUUID } from 'node:crypto';

import { blankDocument } from '../../src/domain/document';
import { ensureDay } from '../../src/domain/edits';
import { entryCounts } from '../../src/domain/swings';

/**
 * A log from a short description, such as
 * `logOf({ '2027-01-05': { swings: 40, games: [{ results: ['single'] }] } }, { settings: { language: 'ja' } })`.
 */
export function logOf(days = {}, { settings = {}, installation = {}, ...undated } = {}) {
    const log = { ...blankDocument(), ...undated };
    Object.assign(log.settings, settings);
    Object.assign(log.installation, installation);
    for (const [date, { swings = 0, goal = 100, rest = false, drills = [], journals = [], games = [] }] of Object.entries(days)) {
        const createdAt = `${date}T10:00:00.000Z`;
        const record = (fields) => ({ id: randomUUID(), date, ...fields });
        const blankJournal = {
            note: 'A note',
            wentWell: '',
            noticed: '',
            nextFocus: '',
            mood: null,
            remindNext: false,
            reminderShown: false,
        };
        Object.assign(ensureDay(log.months, date), {
            meta: { date, isRest: rest, goal },
            swingEntries: entryCounts(swings).map((count) => record({ count, createdAt })),
            drillEntries: drills.map((entry) => record({ createdAt, ...entry })),
            journalEntries: journals.map((entry) => record({ ...blankJournal, ...entry })),
            games: games.map(({ results = [], ...fields }) => {
                const game = record({ opponent: 'Harbor Gulls', type: 'official', teamScore: 1, oppScore: 0, ...fields });
                return {
                    ...game,
                    plateAppearances: results.map((result, index) => ({
                        id: randomUUID(),
                        gameId: game.id,
                        seq: index + 1,
                        result,
                    })),
                };
            }),
        });
    }
    return log;
}
