import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { AmountField } from './AmountField';
import { AmountPresets } from './AmountPresets';
import { DrillPicker, DrillPickerSheet } from './DrillPicker';
import { NewDrillFields } from './NewDrillFields';
import { UnitTile } from './UnitTile';
import type { LineDraft } from '../../domain/drillForms';
import { useAppSelector } from '../../hooks/store';
import { useDrillEntryForm } from '../../hooks/useDrillEntryForm';
import { type RecordRoute, useRecordRoute } from '../../hooks/useRecordRoute';
import { useWording } from '../../hooks/useWording';
import { describeUse } from '../../i18n/practiceWording';
import { selectToday } from '../../state/runtime/selectors';
import { AppButton, AppText, Heading, ListRow, MissingRecord, Panel, RowGroup } from '../common';
import { DateField, EditorPage } from '../forms';

function DrillEntryForm({ route }: { route: RecordRoute<'drillEntries'> }): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const today = useAppSelector(selectToday);
    const { control, line, lastEntry, chooseDrill, chooseAmount, submit, remove } = useDrillEntryForm(route);
    const [step, setStep] = useState<'choose' | 'fill' | 'change'>(route.record ? 'fill' : 'choose');

    function pick(picked: LineDraft): void {
        chooseDrill(picked);
        setStep('fill');
    }

    if (step === 'choose') {
        const manage = (): void => router.navigate('/drills');
        return (
            <DrillPicker
                onPick={pick}
                actions={<AppButton look="onNavy" label={t('sets.manage')} onPress={manage} testID="manage-drills" />}
            />
        );
    }

    const change = (
        <AppButton look="text" label={t('drills.entry.change')} onPress={() => setStep('change')} testID="change-drill" />
    );
    return (
        <EditorPage
            name="drill-entry"
            title={t(route.record ? 'drills.entry.editTitle' : 'drills.add')}
            onSave={submit}
            onDelete={remove}
        >
            {line.isBeingNamed ? (
                <>
                    <Heading title={t('drills.new')} aside={change} />
                    <NewDrillFields control={control} namePath="line.name" unitPath="line.unit" />
                </>
            ) : (
                <RowGroup>
                    <ListRow
                        title={line.name}
                        subtitle={route.record ? t(`drills.units.${line.unit}`) : describeUse(wording, line.unit, lastEntry, today)}
                        leading={<UnitTile unit={line.unit} />}
                        aside={change}
                    />
                </RowGroup>
            )}
            <Panel>
                <AmountField
                    control={control}
                    name="line.amount"
                    unit={line.unit}
                    label={t('drills.entry.amount')}
                    onSubmit={submit}
                    testID="drill-amount"
                >
                    <AppText variant="titleSmall">{t('drills.entry.amount')}</AppText>
                    <AppText variant="bodySmall" tone="muted">
                        {t(`drills.units.${line.unit}`)}
                    </AppText>
                </AmountField>
                <AmountPresets unit={line.unit} onChoose={chooseAmount} />
            </Panel>
            <DateField control={control} name="date" label={t('common.date')} />
            {step === 'change' && <DrillPickerSheet onPick={pick} onBack={() => setStep('fill')} />}
        </EditorPage>
    );
}

export function DrillEntryScreen(): ReactElement {
    const { t } = useWording();
    const route = useRecordRoute('drillEntries');
    return route ? <DrillEntryForm route={route} /> : <MissingRecord title={t('drills.entry.editTitle')} />;
}
