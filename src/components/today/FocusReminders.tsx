import { type ReactElement, useState } from 'react';

import type { DateKey } from '../../domain/records';
import { useAppSelector } from '../../hooks/store';
import { useWording } from '../../hooks/useWording';
import { selectFocuses } from '../../state/journal/selectors';
import { AppButton } from '../common';
import { FocusCard } from './FocusCard';

// Focuses pile up over a long break, and would push the day's practice off the screen.
const SHOWN_AT_FIRST = 3;

export function FocusReminders({ date }: { date: DateKey }): ReactElement {
    const { t } = useWording();
    const focuses = useAppSelector((state) => selectFocuses(state, date));
    const [showsAll, setShowsAll] = useState(false);
    const earlier = focuses.length - SHOWN_AT_FIRST;
    return (
        <>
            {(showsAll ? focuses : focuses.slice(0, SHOWN_AT_FIRST)).map((entry) => (
                <FocusCard key={entry.id} entry={entry} />
            ))}
            {earlier > 0 && (
                <AppButton
                    look="text"
                    icon={showsAll ? 'chevron-up' : 'chevron-down'}
                    label={showsAll ? t('journal.focus.showFewer') : t('journal.focus.showEarlier', { number: earlier })}
                    onPress={() => setShowsAll(!showsAll)}
                    testID="focus-more"
                />
            )}
        </>
    );
}
