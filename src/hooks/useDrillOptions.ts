import { useMemo } from 'react';

import { useAppSelector } from './store';
import { useWording } from './useWording';
import { type DrillLine, findNamesake, FIRST_AMOUNT, lineOf, matchesSearch, STARTER_DRILLS } from '../domain/drills';
import { describeUse } from '../i18n/practiceWording';
import { selectDrills, selectDrillUses } from '../state/drills/selectors';
import { selectToday } from '../state/runtime/selectors';

export interface DrillOption {
    /** With the amount that a form starts from. */
    line: DrillLine;
    detail: string;
}

/** What the picker offers: the player's drills, most recent first, and the starters that are not among them. */
export function useDrillOptions(query: string): { own: DrillOption[]; starters: DrillOption[] } {
    const wording = useWording();
    const today = useAppSelector(selectToday);
    const drills = useAppSelector(selectDrills);
    const uses = useAppSelector(selectDrillUses);

    const own = useMemo(
        () =>
            uses
                .filter(({ drill }) => !drill.archived)
                .map(({ drill, lastEntry }) => ({
                    line: lineOf(drill, lastEntry?.amount ?? FIRST_AMOUNT),
                    detail: describeUse(wording, drill.unit, lastEntry, today),
                })),
        [today, uses, wording]
    );
    const starters = STARTER_DRILLS.map(({ key, unit, amount }) => ({
        line: { drillId: null, name: wording.t(`drills.starters.${key}`), unit, amount },
        detail: wording.amount(amount, unit),
    })).filter(({ line }) => !findNamesake(drills, line));

    const matches = ({ line }: DrillOption): boolean => matchesSearch(line.name, query);
    return { own: own.filter(matches), starters: starters.filter(matches) };
}
