import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export interface SavingFormOptions<Draft extends FieldValues, Values> {
    schema: z.ZodType<Values, Draft>;
    defaultValues: DefaultValues<Draft>;
    /** False keeps the form and its input. */
    save(values: Values): Promise<boolean>;
    onSaved(): void;
}

export type SavingForm<Draft extends FieldValues, Values> = UseFormReturn<Draft, unknown, Values> & { submit(): Promise<void> };

/** A validated form that saves once, however often Save is tapped. */
export function useSavingForm<Draft extends FieldValues, Values>({
    schema,
    defaultValues,
    save,
    onSaved,
}: SavingFormOptions<Draft, Values>): SavingForm<Draft, Values> {
    const form = useForm<Draft, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
    const isSubmitted = useRef(false);

    async function submit(): Promise<void> {
        if (isSubmitted.current) return;
        isSubmitted.current = true;
        let saved = false;
        try {
            await form.handleSubmit(async (values) => (saved = await save(values)))();
        } finally {
            isSubmitted.current = saved;
        }
        if (saved) onSaved();
    }

    return { ...form, submit };
}
