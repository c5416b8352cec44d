import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { goBack } from './navigation';
import { useDiscardGuard } from './useDiscardGuard';
import { type SavingForm, type SavingFormOptions, useSavingForm } from './useSavingForm';

type EditorFormOptions<Draft extends FieldValues, Values> = Omit<SavingFormOptions<Draft, Values>, 'onSaved'> & {
    /** Where a save leads; back by default. */
    leaveTo?(): void;
};

export type EditorForm<Draft extends FieldValues, Values> = SavingForm<Draft, Values> & {
    /** Leaves without asking, as after a delete. */
    leave(): void;
};

/** A form that fills a screen: it closes once saved, and asks before any way out would drop its changes. */
export function useEditorForm<Draft extends FieldValues, Values>({
    leaveTo = goBack,
    ...options
}: EditorFormOptions<Draft, Values>): EditorForm<Draft, Values> {
    const [exit, setExit] = useState<{ go(): void } | null>(null);
    const leave = (): void => setExit({ go: leaveTo });
    const form = useSavingForm({ ...options, onSaved: leave });

    useDiscardGuard(form.formState.isDirty && !exit, (go) => setExit({ go }));

    // In an effect, so that the guard above has been lifted first.
    useEffect(() => exit?.go(), [exit]);

    return { ...form, leave };
}
