import { z } from 'zod';

import { type FieldProblem, optionalTextField, recordDateField, requiredTextField } from './fields';
import { LIMITS } from './limits';
import { type DateKey, type JournalEntry, MOODS } from './records';

export type JournalDraft = Omit<JournalEntry, 'id' | 'reminderShown'>;

export function journalSchema(latestDate: DateKey): z.ZodType<JournalDraft, JournalDraft> {
    const reflection = optionalTextField(LIMITS.reflectionLength);
    return z
        .object({
            date: recordDateField(latestDate),
            note: requiredTextField(LIMITS.noteLength),
            mood: z.literal(MOODS).nullable(),
            wentWell: reflection,
            noticed: reflection,
            nextFocus: reflection,
            remindNext: z.boolean(),
        })
        .refine(({ nextFocus, remindNext }) => !remindNext || nextFocus !== '', {
            path: ['nextFocus'],
            error: 'noFocus' satisfies FieldProblem,
        });
}

export function journalDraft(date: DateKey, entry?: JournalEntry): JournalDraft {
    const { note = '', mood = null, wentWell = '', noticed = '', nextFocus = '', remindNext = false } = entry ?? {};
    return { date, note, mood, wentWell, noticed, nextFocus, remindNext };
}
