import fc from 'fast-check';

import { battingAverage, battingLine, outcomeOf, resultShare, summariseGames } from '../batting';
import { PLATE_RESULTS } from '../records';

/** The scoring rules, written out apart from the code: at-bats and hits for each result. */
const SCORING = {
    single: [1n, 1n],
    double: [1n, 1n],
    triple: [1n, 1n],
    homeRun: [1n, 1n],
    walk: [0n, 0n],
    hitByPitch: [0n, 0n],
    strikeout: [1n, 0n],
    groundout: [1n, 0n],
    flyout: [1n, 0n],
    sacrifice: [0n, 0n],
    reachedOnError: [1n, 0n],
    other: [1n, 0n],
};

/** Long division, rounded up when at least half remains. */
function exactAverage(hits, atBats) {
    if (atBats === 0n) return '---';
    const roundsUp = 2n * ((hits * 1000n) % atBats) >= atBats;
    const thousandths = (hits * 1000n) / atBats + BigInt(roundsUp);
    return `${thousandths / 1000n || ''}.${String(1000n + (thousandths % 1000n)).slice(1)}`;
}

const lineOf = (...results) => battingLine(results.map((result) => ({ result })));

const appearances = fc.array(fc.record({ result: fc.constantFrom(...PLATE_RESULTS) }), { maxLength: 8 });
const score = fc.oneof(fc.nat(3), fc.nat(99));
const games = fc.array(fc.record({ teamScore: score, oppScore: score, plateAppearances: appearances }), {
    maxLength: 200,
    size: 'max',
});

test('a walk is no at-bat: single, strikeout, walk, double is .667, and a groundout makes it .500', () => {
    expect(battingAverage(lineOf('single', 'strikeout', 'walk', 'double'))).toBe('.667');
    expect(battingAverage(lineOf('single', 'strikeout', 'walk', 'double', 'groundout'))).toBe('.500');
});

test.each([
    [0, 0, '---'],
    [0, 4, '.000'],
    [1, 16, '.063'],
    [23, 80, '.288'],
    [1, 3, '.333'],
    [1999, 2000, '1.000'],
    [3, 3, '1.000'],
])('%i for %i is %s', (hits, atBats, average) => {
    expect(battingAverage({ hits, atBats })).toBe(average);
});

test.each([
    [5, 3, 'W'],
    [9, 10, 'L'],
    [3, 3, 'T'],
    [0, 0, 'T'],
])('%i–%i is a %s', (teamScore, oppScore, outcome) => {
    expect(outcomeOf({ teamScore, oppScore })).toBe(outcome);
});

test('an average agrees with exact arithmetic', () => {
    fc.assert(
        fc.property(fc.nat(1_000_000), fc.nat(1_000_000), (hits, outs) => {
            expect(battingAverage({ hits, atBats: hits + outs })).toBe(exactAverage(BigInt(hits), BigInt(hits + outs)));
        }),
        { numRuns: 2000 }
    );
});

test('an average exactly halfway between two thousandths rounds up', () => {
    fc.assert(
        fc.property(fc.nat(999), fc.integer({ min: 1, max: 500 }), (below, scale) => {
            const halfway = { hits: (2 * below + 1) * scale, atBats: 2000 * scale };
            expect(battingAverage(halfway)).toBe(exactAverage(BigInt(below + 1), 1000n));
        }),
        { numRuns: 2000 }
    );
});

test('a summary pools the hits and at-bats of its games', () => {
    fc.assert(
        fc.property(games, (played) => {
            const scored = played.flatMap((game) => game.plateAppearances).map(({ result }) => SCORING[result]);
            const [atBats, hits] = [0, 1].map((column) => scored.reduce((sum, row) => sum + row[column], 0n));
            const { batting } = summariseGames(played);
            expect(batting).toMatchObject({ plateAppearances: scored.length, atBats: Number(atBats), hits: Number(hits) });
            expect(battingAverage(batting)).toBe(exactAverage(hits, atBats));
        })
    );
});

test('a summary counts each game once, by the sign of its margin', () => {
    fc.assert(
        fc.property(games, (played) => {
            const withSign = (sign) => played.filter((game) => Math.sign(game.teamScore - game.oppScore) === sign).length;
            const outcomes = { W: withSign(1), L: withSign(-1), T: withSign(0) };
            expect(summariseGames(played)).toMatchObject({ played: played.length, outcomes });
        })
    );
});

test('the shares of the twelve results make a whole, or nothing without a plate appearance', () => {
    fc.assert(
        fc.property(appearances, (trips) => {
            const total = PLATE_RESULTS.reduce((sum, result) => sum + resultShare(battingLine(trips), result), 0);
            expect(total).toBeCloseTo(trips.length > 0 ? 1 : 0, 10);
        })
    );
});
