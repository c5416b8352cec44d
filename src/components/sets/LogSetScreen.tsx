import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ItemRow, type RunFieldProps, SwingsRow } from './RunRows';
import type { PracticeSet } from '../../domain/records';
import { readSetSwings } from '../../domain/setForms';
import { useRouteParams } from '../../hooks/navigation';
import { useFormFactor } from '../../hooks/useFormFactor';
import { useOpeningValue } from '../../hooks/useOpeningValue';
import { useSetRunForm } from '../../hooks/useSetRunForm';
import { useWording } from '../../hooks/useWording';
import { describePractice } from '../../i18n/practiceWording';
import { selectSet } from '../../state/sets/selectors';
import { AppButton, CheckRow, MissingRecord, Page, RowGroup } from '../common';
import { DateField, ProblemText } from '../forms';

/** The button says what it is about to log. */
function SubmitRun({ control, onPress }: RunFieldProps & { onPress(): void }): ReactElement {
    const wording = useWording();
    const { t } = wording;
    const { isCramped } = useFormFactor();
    const [swings, amounts] = useWatch({ control, name: ['swings', 'amounts'] });
    const drillCount = amounts.filter(({ isTicked }) => isTicked).length;
    const practice = describePractice(wording, swings.isTicked ? readSetSwings(swings.amount) : 0, drillCount);
    return (
        <>
            {!swings.isTicked && drillCount === 0 && <ProblemText>{t('sets.run.empty')}</ProblemText>}
            <AppButton
                label={practice && !isCramped ? t('sets.run.submit', { practice }) : t('sets.quickLog')}
                onPress={onPress}
                testID="log-set"
            />
        </>
    );
}

function RunForm({ set }: { set: PracticeSet }): ReactElement {
    const { t } = useWording();
    const { control, submit } = useSetRunForm(set);
    const { value: becomesDefault, onChange: setBecomesDefault } = useController({ control, name: 'becomesDefault' }).field;
    return (
        <Page title={set.name} footer={<SubmitRun control={control} onPress={submit} />} testID="set-log">
            <DateField control={control} name="date" label={t('common.date')} />
            <RowGroup>
                {set.swings ? <SwingsRow control={control} /> : null}
                {set.items.map(({ drillId }, index) => (
                    <ItemRow key={index} control={control} drillId={drillId} index={index} />
                ))}
            </RowGroup>
            <CheckRow
                title={t('sets.run.becomesDefault')}
                value={becomesDefault}
                onChange={setBecomesDefault}
                testID="make-default"
            />
        </Page>
    );
}

export function LogSetScreen(): ReactElement {
    const { t } = useWording();
    const { id } = useRouteParams();
    const set = useOpeningValue((state) => selectSet(state, id));
    return set ? <RunForm set={set} /> : <MissingRecord title={t('sets.logFrom')} />;
}
