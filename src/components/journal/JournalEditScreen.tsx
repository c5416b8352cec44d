import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { MoodScale } from './MoodScale';
import { RemindSwitch } from './RemindSwitch';
import { journalDraft, journalSchema } from '../../domain/journalForm';
import { LIMITS } from '../../domain/limits';
import { REFLECTIONS } from '../../domain/records';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { type RecordRoute, useRecordRoute } from '../../hooks/useRecordRoute';
import { useWording } from '../../hooks/useWording';
import { saveJournalEntry } from '../../state/journal/thunks';
import { MissingRecord } from '../common';
import { DateField, EditorPage, TextField } from '../forms';

function JournalForm({ route }: { route: RecordRoute<'journalEntries'> }): ReactElement {
    const { t } = useWording();
    const { control, formState, submit, remove } = useRecordEditor(route, {
        schemaFor: journalSchema,
        defaultValues: journalDraft(route.date, route.record),
        saveWith: saveJournalEntry,
        savedNotice: t('journal.saved'),
    });

    return (
        <EditorPage name="journal" title={t('journal.title')} onSave={submit} onDelete={remove}>
            <DateField control={control} name="date" label={t('common.date')} />
            <TextField
                control={control}
                name="note"
                label={t('baseball.journalField.note')}
                placeholder={t('journal.prompt.note')}
                limit={LIMITS.noteLength}
                multiline
                autoFocus={!route.record}
                testID="journal-note"
            />
            <Controller
                control={control}
                name="mood"
                render={({ field }) => <MoodScale value={field.value} onChange={field.onChange} />}
            />
            {REFLECTIONS.map((name) => (
                <TextField
                    key={name}
                    control={control}
                    name={name}
                    label={t(`baseball.journalField.${name}`)}
                    placeholder={t(`journal.prompt.${name}`)}
                    limit={LIMITS.reflectionLength}
                    multiline
                    testID={`journal-${name}`}
                />
            ))}
            <Controller
                control={control}
                name="remindNext"
                // After a refused save, switching off also clears the message under an empty focus.
                rules={{ deps: formState.isSubmitted ? 'nextFocus' : undefined }}
                render={({ field }) => <RemindSwitch value={field.value} onChange={field.onChange} />}
            />
        </EditorPage>
    );
}

export function JournalEditScreen(): ReactElement {
    const { t } = useWording();
    const route = useRecordRoute('journalEntries');
    return route ? <JournalForm route={route} /> : <MissingRecord title={t('journal.title')} />;
}
