import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import { findNamesake } from '../../domain/drills';
import { LIMITS } from '../../domain/limits';
import { DRILL_UNITS } from '../../domain/records';
import { useOpeningValue } from '../../hooks/useOpeningValue';
import { useWording } from '../../hooks/useWording';
import { selectDrills } from '../../state/drills/selectors';
import { AppText } from '../common';
import { PickerField, TextField } from '../forms';
import type { FormFieldProps } from '../forms/formField';

type DrillFieldProps<Draft extends FieldValues, Values> = Omit<FormFieldProps<Draft, Values>, 'label'>;

export function DrillNameField<Draft extends FieldValues, Values>(
    field: DrillFieldProps<Draft, Values> & { autoFocus?: boolean; onSubmitEditing?(): void }
): ReactElement {
    const { t } = useWording();
    return <TextField {...field} label={t('drills.name')} limit={LIMITS.nameLength} enterKeyHint="done" testID="drill-name" />;
}

export function UnitField<Draft extends FieldValues, Values>(field: DrillFieldProps<Draft, Values>): ReactElement {
    const { t } = useWording();
    const options = DRILL_UNITS.map((unit) => ({ value: unit, label: t(`drills.units.${unit}`) }));
    return <PickerField {...field} label={t('drills.unit')} options={options} testID="drill-unit" />;
}

interface NewDrillFieldsProps<Draft extends FieldValues, Values> extends Pick<FormFieldProps<Draft, Values>, 'control'> {
    namePath: FormFieldProps<Draft, Values>['name'];
    unitPath: FormFieldProps<Draft, Values>['name'];
}

/** Names a drill inside the form that will first use it. */
export function NewDrillFields<Draft extends FieldValues, Values>({
    control,
    namePath,
    unitPath,
}: NewDrillFieldsProps<Draft, Values>): ReactElement {
    const { t } = useWording();
    const name = useWatch({ control, name: namePath });
    const unit = useWatch({ control, name: unitPath });
    const namesake = findNamesake(useOpeningValue(selectDrills), { name, unit });
    return (
        <>
            <DrillNameField control={control} name={namePath} autoFocus={name === ''} />
            <UnitField control={control} name={unitPath} />
            {namesake && (
                <AppText variant="bodySmall" tone="muted" aria-live="polite">
                    {t('drills.entry.namesake', { name: namesake.name })}
                </AppText>
            )}
        </>
    );
}
