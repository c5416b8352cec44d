import fc from 'fast-check';

import { logOf } from '../../../test/support/documents';
import { anyDate, anyDays, FIRST_DAY, STRETCH, sum, TEE } from '../../../test/support/practiceDays';
import { addDays, datesIn, monthPeriod } from '../dates';
import { dayAt, goalOn } from '../days';
import { monthProgress } from '../monthProgress';
import { steadyGoal, summarisePeriod } from '../periodSummary';

const TODAY = '2027-01-07';
const january = (days) => summarisePeriod(logOf(days, { drills: [TEE, STRETCH] }), monthPeriod('2027-01'), TODAY);

test('days before the first record do not water down the average', () => {
    const days = Object.fromEntries(datesIn({ start: '2026-06-27', end: '2026-06-30' }).map((date) => [date, { swings: 100 }]));
    expect(summarisePeriod(logOf(days), monthPeriod('2026-06'), TODAY)).toMatchObject({ swings: 400, perPracticeDay: 100 });
});

test('swings or drills make a practice day, and each day is held to its own goal', () => {
    const summary = january({
        '2026-12-31': { swings: 900 },
        '2027-01-01': { swings: 100 },
        '2027-01-02': { swings: 120, goal: 200 },
        '2027-01-03': { drills: [{ drillId: 'tee', amount: 50 }] },
        '2027-01-04': { rest: true, journals: [{}] },
        '2027-01-05': { games: [{ results: ['single', 'walk'] }] },
    });
    expect(summary).toMatchObject({ swings: 220, practiceDays: 3, goalsMet: 1, bestDay: 120, restDays: 1, perPracticeDay: 73.3 });
    expect(summary.games).toMatchObject({ played: 1, batting: { hits: 1, atBats: 1 } });
    expect(steadyGoal(summary)).toBeNull();
});

test('a period with only a stored goal is empty', () => {
    expect(january({ '2027-01-02': {} })).toMatchObject({ hasRecords: false, swings: 0, perPracticeDay: null, drills: [] });
});

test('drills add up exactly, each in its own unit, archived ones too', () => {
    const { drills } = january({
        '2027-01-01': {
            drills: [
                { drillId: 'stretch', amount: 0.1 },
                { drillId: 'tee', amount: 50 },
            ],
        },
        '2027-01-02': { drills: [{ drillId: 'stretch', amount: 0.2 }] },
    });
    expect(drills).toEqual([
        { drill: TEE, amount: 50 },
        { drill: STRETCH, amount: 0.3 },
    ]);
});

test('wherever a period is cut, its two parts add up to the whole', () => {
    fc.assert(
        fc.property(anyDays, anyDate, (days, cut) => {
            const log = logOf(days, { drills: [TEE] });
            const parts = [
                { start: FIRST_DAY, end: cut },
                { start: addDays(cut, 1), end: TODAY },
            ].map((period) => summarisePeriod(log, period, TODAY));
            const total = (read) => sum(parts.map(read));
            const plans = Object.values(days);
            expect(total(({ swings }) => swings)).toBe(sum(plans.map(({ swings }) => swings)));
            expect(total(({ goalsMet }) => goalsMet)).toBe(plans.filter(({ swings, goal }) => swings >= goal).length);
            expect(total(({ practiceDays }) => practiceDays)).toBe(
                plans.filter(({ swings, drills }) => swings + drills.length > 0).length
            );
            expect(total(({ drills }) => drills[0]?.amount ?? 0)).toBe(
                sum(plans.flatMap(({ drills }) => drills.map(({ amount }) => amount)))
            );
        })
    );
});

test('restored days without a goal of their own are held to the goal that Today shows for them', () => {
    fc.assert(
        fc.property(anyDays, anyDate, anyDate, fc.func(fc.boolean()), (days, start, today, lacksGoal) => {
            const log = logOf(days, { settings: { defaultGoal: 770 } });
            for (const date of Object.keys(days)) {
                if (lacksGoal(date)) dayAt(log.months, date).meta = null;
            }
            const { swingDays } = summarisePeriod(log, { start, end: TODAY }, today);
            expect(swingDays.map(({ goal }) => goal)).toEqual(swingDays.map(({ date }) => goalOn(log, date, today)));
        })
    );
});

describe('a month against the one before', () => {
    const log = logOf({
        '2026-12-07': { swings: 400 },
        '2026-12-08': { swings: 600 },
        '2027-01-07': { swings: 500 },
        '2027-01-08': { swings: 700 },
    });

    test('the running month is also set against the same days, up to today on both sides', () => {
        expect(monthProgress(log, '2027-01', TODAY)).toMatchObject({
            change: { difference: 200, percent: 20 },
            sameDaysChange: { difference: 100, percent: 25 },
        });
    });

    test('a first month has a count but no percent', () => {
        expect(monthProgress(log, '2026-12', TODAY)).toMatchObject({
            change: { difference: 1000, percent: null },
            sameDaysChange: null,
        });
    });
});
