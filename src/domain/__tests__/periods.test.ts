import fc from 'fast-check';

import { anyDate } from '../../../test/support/practiceDays';
import { addDays } from '../dates';
import { calendarPeriod, isWithin, moveEdge, sameDaysLastMonth } from '../periods';

test.each([
    ['week', '2027-01-02', 0, '2026-12-27', '2027-01-02'],
    ['week', '2027-01-03', 0, '2027-01-03', '2027-01-09'],
    ['month', '2024-03-31', -1, '2024-02-01', '2024-02-29'],
    ['year', '2024-02-29', -1, '2023-01-01', '2023-12-31'],
])('the %s of %s, moved by %d, runs from %s to %s', (unit, date, offset, start, end) => {
    expect(calendarPeriod(unit, date, offset)).toEqual({ start, end });
});

test('calendar periods hold their date and follow one another without a gap', () => {
    fc.assert(
        fc.property(
            fc.constantFrom('day', 'week', 'month', 'year'),
            anyDate,
            fc.integer({ min: -40, max: 0 }),
            (unit, date, offset) => {
                expect(isWithin(date, calendarPeriod(unit, date))).toBe(true);
                expect(addDays(calendarPeriod(unit, date, offset).end, 1)).toBe(calendarPeriod(unit, date, offset + 1).start);
            }
        )
    );
});

test.each([
    ['2027-01-07', '2026-12-01', '2026-12-07'],
    ['2027-03-30', '2027-02-01', '2027-02-28'],
])('on %s the same days of last month are %s to %s', (today, start, end) => {
    expect(sameDaysLastMonth(today)).toEqual({ start, end });
});

test('a moved end lands where it was put, and the range never runs backwards', () => {
    fc.assert(
        fc.property(fc.constantFrom('start', 'end'), anyDate, (edge, date) => {
            const moved = moveEdge({ start: '2024-01-10', end: '2024-02-10' }, edge, date);
            expect(moved[edge]).toBe(date);
            expect(moved.start <= moved.end).toBe(true);
        })
    );
});
