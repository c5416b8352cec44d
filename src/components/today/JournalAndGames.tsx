import type { DateKey } from '../../domain/records';

export function JournalAndGames(_props: { date: DateKey }): null {
    return null;
}
