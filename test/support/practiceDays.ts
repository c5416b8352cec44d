import fc from 'fast-check';

import { drill } from './practice';
import { addDays } from '../../src/domain/dates';

export const TEE = drill('tee', 'Tee work');
export const STRETCH = { ...drill('stretch', 'Stretching', 'minutes'), archived: true };

/** Four months that cross a new year and a leap day. */
export const FIRST_DAY = '2023-12-01';
export const anyDate = fc.nat(121).map((offset) => addDays(FIRST_DAY, offset));

/** What `logOf` takes. */
export const anyDays = fc.dictionary(
    anyDate,
    fc.record({
        swings: fc.oneof(fc.constant(0), fc.nat(300)).map((tens) => tens * 10),
        goal: fc.integer({ min: 10, max: 2000 }),
        rest: fc.boolean(),
        drills: fc.array(fc.record({ drillId: fc.constant(TEE.id), amount: fc.integer({ min: 1, max: 99 }) }), { maxLength: 2 }),
    }),
    { maxKeys: 70, size: 'max' }
);

export const sum = (values) => values.reduce((total, value) => total + value, 0);
