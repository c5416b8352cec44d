import fc from 'fast-check';

import { drill, DRILLS, setsOf } from '../../../test/support/practice';
import { nameField } from '../drillForms';
import { draftOfRun, draftOfSet, runSchema, setSchema } from '../setForms';
import { hasRoomForSet, nameOfCopy, practiceOf, usualRun, withRunAsDefaults, withSetMoved } from '../sets';

const TODAY = '2027-01-07';
const [SET] = setsOf(1, { swings: 100 });
const byId = (drills) => new Map(drills.map((each) => [each.id, each]));
const refusedPaths = ({ error }) => error?.issues.map(({ path }) => path.join('.'));

test.each([
    [2, false, true],
    [3, false, false],
    [5, false, false],
    [50, true, true],
])('with %d sets and Premium %s, room for another is %s', (count, isPremium, hasRoom) => {
    expect(hasRoomForSet(count, isPremium)).toBe(hasRoom);
});

test('a moved set lands on its position and the others keep their order, whatever numbers a backup gave them', () => {
    fc.assert(
        fc.property(fc.array(fc.nat(9), { minLength: 1 }), fc.nat(), fc.nat(), (orders, from, to) => {
            const sets = orders.map((order, index) => ({ ...SET, id: String(index), order }));
            const id = String(from % sets.length);
            const moved = withSetMoved(sets, id, to % sets.length);
            const others = (list) => list.map((set) => set.id).filter((other) => other !== id);
            expect(moved[to % sets.length].id).toBe(id);
            expect(others(moved)).toEqual(others([...sets].sort((a, b) => a.order - b.order)));
            expect(moved.map(({ order }) => order)).toEqual([...sets.keys()]);
        })
    );
});

test('the usual run leaves out archived drills', () => {
    const drills = byId([...DRILLS, drill('tee', 'Tee work', 'balls', true)]);
    expect(practiceOf(SET, usualRun(SET, drills))).toEqual({ swings: 100, drills: [{ drillId: 'stretch', amount: 10 }] });
});

test('an untouched form logs what the one-tap button logs', () => {
    fc.assert(
        fc.property(fc.boolean(), fc.boolean(), fc.integer({ min: 1, max: 99_990 }), (isArchived, hasSwings, tenths) => {
            const drills = byId([...DRILLS, drill('tee', 'Tee work', 'balls', isArchived)]);
            const items = [...SET.items, { drillId: 'stretch', defaultAmount: tenths / 10 }];
            const set = { ...SET, items, swings: hasSwings ? 30 : undefined };
            expect(runSchema(TODAY).parse(draftOfRun(set, drills, TODAY))).toMatchObject(usualRun(set, drills));
        })
    );
});

test('new defaults leave the skipped parts as they were', () => {
    const { swings, items } = withRunAsDefaults(SET, { swings: null, amounts: [60, null] });
    expect([swings, ...items.map(({ defaultAmount }) => defaultAmount)]).toEqual([100, 60, 10]);
});

test('a bad amount is refused only while its row is ticked, and a run needs one ticked row', () => {
    const draft = draftOfRun(SET, byId(DRILLS), TODAY);
    const refused = () => refusedPaths(runSchema(TODAY).safeParse(draft));
    draft.amounts[0].amount = 'abc';
    expect(refused()).toEqual(['amounts.0.amount']);
    draft.amounts[0].isTicked = false;
    expect(refused()).toBeUndefined();
    draft.amounts[1].isTicked = draft.swings.isTicked = false;
    expect(refused()).toEqual(['amounts']);
});

test.each([
    [{ swings: '' }, undefined],
    [{ swings: '１５０', lines: [] }, undefined],
    [{ swings: '15' }, ['swings']],
    [{ swings: '0', lines: [] }, ['lines']],
    [{ name: '　', swings: '', lines: [] }, ['name', 'lines']],
])('a set changed by %j is refused at %j', (change, paths) => {
    expect(refusedPaths(setSchema.safeParse({ ...draftOfSet(SET, byId(DRILLS)), ...change }))).toEqual(paths);
});

test('the name offered for a copy can always be saved', () => {
    expect(nameOfCopy('Cage day', ' copy')).toBe('Cage day copy');
    fc.assert(
        fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 40, size: 'max' }), (name) => {
            expect(nameField.safeParse(nameOfCopy(name, 'のコピー')).success).toBe(true);
        })
    );
});
