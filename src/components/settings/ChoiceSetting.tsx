import { type ReactElement, useState } from 'react';

import { AppDialog, type IconName, RadioRow, RowGroup } from '../common';
import { SettingRow } from './SettingRow';

interface ChoiceSettingProps<Choice extends string> {
    icon: IconName;
    title: string;
    choices: readonly Choice[];
    value: Choice;
    labelOf(choice: Choice): string;
    onChange(choice: Choice): void;
    testID: string;
}

/** A row that opens a short list. A choice applies as it is tapped. */
export function ChoiceSetting<Choice extends string>({
    choices,
    value,
    labelOf,
    onChange,
    ...row
}: ChoiceSettingProps<Choice>): ReactElement {
    const [isOpen, setOpen] = useState(false);
    const close = (): void => setOpen(false);
    const choose = (choice: Choice): void => {
        close();
        if (choice !== value) onChange(choice);
    };
    return (
        <>
            <SettingRow {...row} value={labelOf(value)} onPress={() => setOpen(true)} />
            {isOpen && (
                <AppDialog title={row.title} onDismiss={close}>
                    <RowGroup role="radiogroup" aria-label={row.title}>
                        {choices.map((choice) => (
                            <RadioRow
                                key={choice}
                                title={labelOf(choice)}
                                selected={choice === value}
                                onPress={() => choose(choice)}
                                testID={`${row.testID}-${choice}`}
                            />
                        ))}
                    </RowGroup>
                </AppDialog>
            )}
        </>
    );
}
