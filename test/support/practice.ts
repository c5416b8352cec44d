import { logOf } from './documents';
import { daysNewestFirst } from '../../src/domain/days';

export const drill = (id, name, unit = 'balls', archived = false) => ({ id, name, unit, archived });

export const DRILLS = [drill('tee', 'Tee work'), drill('stretch', 'Stretching', 'minutes'), drill('sprint', 'Sprints', 'reps')];

/** "Set 1", "Set 2" and so on: 50 balls off the tee, then ten minutes of stretching. */
export const setsOf = (count, fields = {}) =>
    Array.from({ length: count }, (_, order) => ({
        id: `set-${order + 1}`,
        name: `Set ${order + 1}`,
        items: [
            { drillId: 'tee', defaultAmount: 50 },
            { drillId: 'stretch', defaultAmount: 10 },
        ],
        order,
        ...fields,
    }));

export const practiceLog = (days = {}, undated = {}) => logOf(days, { drills: DRILLS, practiceSets: setsOf(1), ...undated });

/** Every drill entry as `[date, drill name, amount]`, oldest first. */
export const entriesIn = ({ months, drills }) =>
    [...daysNewestFirst(months)]
        .reverse()
        .flatMap((day) => day.drillEntries)
        .map(({ date, drillId, amount }) => [date, drills.find(({ id }) => id === drillId).name, amount]);
