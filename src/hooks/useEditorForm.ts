import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { goBack } from './navigation';
import { useAsk } from './useAsk';
import { type SavingForm, type SavingFormOptions, useSavingForm } from './useSavingForm';
import { useWording } from './useWording';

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
    const { t } = useWording();
    const ask = useAsk();
    const navigation = useNavigation();
    const [exit, setExit] = useState<{ go(): void } | null>(null);
    const leave = (): void => setExit({ go: leaveTo });
    const form = useSavingForm({ ...options, onSaved: leave });

    usePreventRemove(form.formState.isDirty && !exit, async ({ data }) => {
        const discard = await ask({
            title: t('common.discard.title'),
            message: t('common.discard.message'),
            acceptLabel: t('common.discard.accept'),
            declineLabel: t('common.discard.decline'),
            destructive: true,
        });
        if (discard) navigation.dispatch(data.action);
    });

    // In an effect, so that the guard above has been lifted first.
    useEffect(() => exit?.go(), [exit]);

    return { ...form, leave };
}
