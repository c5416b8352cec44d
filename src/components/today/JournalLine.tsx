import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { hasOpenFocus } from '../../domain/focus';
import type { JournalEntry } from '../../domain/records';
import { useWording } from '../../hooks/useWording';
import { Icon, IconTile, KIND_ICONS, ListRow, MOOD_ICONS } from '../common';

/** An entry in a list. It opens the editor. */
export function JournalLine({ entry }: { entry: JournalEntry }): ReactElement {
    const { t } = useWording();
    const { id, note, mood, nextFocus } = entry;
    const reminder = hasOpenFocus(entry) ? t('journal.nextSession', { focus: nextFocus }) : undefined;
    const feeling = mood && `${t('baseball.journalField.mood')}: ${t(`baseball.mood.${mood}`)}`;
    return (
        <ListRow
            title={note}
            subtitle={reminder}
            lines={2}
            leading={<IconTile tint="journal" icon={KIND_ICONS.journal} />}
            trailing={mood && <Icon name={MOOD_ICONS[mood]} size={26} />}
            aria-label={[t('journal.title'), note, feeling, reminder].filter(Boolean).join(', ')}
            onPress={() => router.navigate({ pathname: '/journal', params: { id } })}
            testID="journal-line"
        />
    );
}
