import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal } from 'react-native';

import { DrillSearchList } from './DrillSearchList';
import { draftOfLine, draftOfNewDrill, type LineDraft } from '../../domain/drillForms';
import { type DrillChoice, findNamesake } from '../../domain/drills';
import { useBackHandler } from '../../hooks/backHandlers';
import { useDrillOptions } from '../../hooks/useDrillOptions';
import { useWording } from '../../hooks/useWording';
import { AppButton, Icon, ListRow, Page, TapShield } from '../common';
import { UnitTile } from './UnitTile';

interface DrillPickerProps {
    onPick(line: LineDraft): void;
    onBack?(): void;
    /** The lines of the set being edited. They are marked, and can be added again: stretching may open and close a practice. */
    inSet?: readonly DrillChoice[];
    actions?: ReactNode;
}

export function DrillPicker({ onPick, onBack, inSet = [], actions }: DrillPickerProps): ReactElement {
    const { t } = useWording();
    const [query, setQuery] = useState('');
    const { own, starters } = useDrillOptions(query);
    const create = (): void => onPick(draftOfNewDrill(query.trim()));
    return (
        <Page
            title={t('drills.picker.title')}
            onBack={onBack}
            actions={actions}
            scrolls={false}
            footer={<AppButton look="tonal" icon="plus" label={t('drills.new')} onPress={create} testID="new-drill" />}
            testID="drill-picker"
        >
            <DrillSearchList
                query={query}
                onSearch={setQuery}
                sections={[
                    { title: t('drills.yours'), items: own },
                    { title: t('drills.picker.starters'), items: starters },
                ]}
                renderRow={({ line, detail }) => (
                    <ListRow
                        title={line.name}
                        subtitle={findNamesake(inSet, line) ? t('drills.picker.inSet') : detail}
                        leading={<UnitTile unit={line.unit} muted={line.drillId === null} />}
                        trailing={findNamesake(inSet, line) && <Icon name="check" />}
                        onPress={() => onPick(draftOfLine(line))}
                        testID={line.drillId === null ? 'starter-drill' : 'drill-option'}
                    />
                )}
            />
        </Page>
    );
}

/** The picker laid over a form, which keeps its input and its scroll position. */
export function DrillPickerSheet({ onPick, onBack, inSet }: DrillPickerProps & { onBack(): void }): ReactElement {
    const { t } = useWording();
    useBackHandler(onBack);
    const pick = (line: LineDraft): void => {
        onBack();
        onPick(line);
    };
    return (
        <Modal aria-label={t('drills.picker.title')} onRequestClose={onBack} statusBarTranslucent navigationBarTranslucent>
            <DrillPicker onPick={pick} onBack={onBack} inSet={inSet} />
            <TapShield />
        </Modal>
    );
}
