import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DrillNameField, UnitField } from './NewDrillFields';
import type { Drill } from '../../domain/records';
import { useRouteParams } from '../../hooks/navigation';
import { useDrillEditor } from '../../hooks/useDrillEditor';
import { useOpeningValue } from '../../hooks/useOpeningValue';
import { useWording } from '../../hooks/useWording';
import { selectDrillsById } from '../../state/drills/selectors';
import { Icon, ListRow, MissingRecord, RowGroup, SwitchRow } from '../common';
import { EditorPage, ProblemText } from '../forms';

function DrillForm({ drill, suggestedName }: { drill: Drill | undefined; suggestedName: string }): ReactElement {
    const { t } = useWording();
    const { control, submit, remove, isInUse, rival } = useDrillEditor(drill, suggestedName);
    const { value: archived, onChange: setArchived } = useController({ control, name: 'archived' }).field;
    return (
        <EditorPage name="drill" title={t(drill ? 'drills.editor.title' : 'drills.new')} onSave={submit} onDelete={remove}>
            <DrillNameField control={control} name="name" autoFocus={!drill} onSubmitEditing={drill && submit} />
            {rival && <ProblemText>{t('drills.editor.nameTaken', { name: rival.name })}</ProblemText>}
            {drill && isInUse ? (
                <RowGroup>
                    <ListRow
                        title={t(`drills.units.${drill.unit}`)}
                        subtitle={t('drills.editor.inUse')}
                        leading={<Icon name="lock-outline" />}
                    />
                </RowGroup>
            ) : (
                <UnitField control={control} name="unit" />
            )}
            {drill && (
                <RowGroup>
                    <SwitchRow
                        title={t('drills.editor.archive')}
                        subtitle={t('drills.editor.archiveHint')}
                        value={archived}
                        onChange={setArchived}
                        testID="archive-drill"
                    />
                </RowGroup>
            )}
        </EditorPage>
    );
}

/** The drill of `?id=`, else a new one called `?name=`. */
export function DrillEditScreen(): ReactElement {
    const { t } = useWording();
    const { id, name = '' } = useRouteParams();
    const drill = useOpeningValue((state) => (typeof id === 'string' ? selectDrillsById(state).get(id) : undefined));
    if (id !== undefined && !drill) return <MissingRecord title={t('drills.editor.title')} />;
    return <DrillForm drill={drill} suggestedName={String(name)} />;
}
