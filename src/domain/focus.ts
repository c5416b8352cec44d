import { daysNewestFirst, isPracticeDay } from './days';
import type { Months } from './document';
import type { JournalDraft } from './journalForm';
import type { DateKey, JournalEntry } from './records';

/** The entry asks for a reminder, and the player has not ticked it off. */
export const hasOpenFocus = ({ nextFocus, remindNext, reminderShown }: JournalEntry): boolean =>
    remindNext && !reminderShown && nextFocus.trim() !== '';

/**
 * The entries whose focus shows on a day, newest first. A focus lasts through the first practice day after its entry,
 * so the search ends at the last practice day before this one.
 */
export function focusesOn(months: Months, date: DateKey): JournalEntry[] {
    const focuses: JournalEntry[] = [];
    for (const day of daysNewestFirst(months, date)) {
        if (day.date === date) continue;
        focuses.push(...day.journalEntries.filter(hasOpenFocus).reverse());
        if (isPracticeDay(day)) break;
    }
    return focuses;
}

/** A focus that was ticked off stays so, until it is reworded or its reminder is switched. */
export function toJournalEntry(id: string, draft: JournalDraft, before?: JournalEntry): JournalEntry {
    const isSameReminder = before?.nextFocus === draft.nextFocus && before.remindNext === draft.remindNext;
    return { id, ...draft, reminderShown: isSameReminder && before.reminderShown };
}
