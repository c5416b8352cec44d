import type { ReactElement } from 'react';

import { OpponentField } from './OpponentField';
import { PlateAppearancesField } from './PlateAppearancesField';
import { ScoreFields } from './ScoreFields';
import { blankGameDraft, gameDraft, gameSchema } from '../../domain/gameForm';
import { GAME_TYPES } from '../../domain/records';
import { useRouteParams } from '../../hooks/navigation';
import { useRecordEditor } from '../../hooks/useRecordEditor';
import { type RecordRoute, useRecordRoute } from '../../hooks/useRecordRoute';
import { useWording } from '../../hooks/useWording';
import { saveGame } from '../../state/games/thunks';
import { MissingRecord } from '../common';
import { DateField, EditorPage, PickerField } from '../forms';

function GameForm({ route }: { route: RecordRoute<'games'> }): ReactElement {
    const { t } = useWording();
    const params = useRouteParams();
    const startingType = GAME_TYPES.find((type) => type === params.type);
    const { control, submit, remove } = useRecordEditor(route, {
        schemaFor: gameSchema,
        defaultValues: route.record ? gameDraft(route.record) : blankGameDraft(route.date, startingType),
        saveWith: saveGame,
        savedNotice: t('games.editor.saved'),
    });
    const title = t(route.record ? 'games.editor.editTitle' : 'games.editor.newTitle');
    const types = GAME_TYPES.map((value) => ({ value, label: t(`baseball.gameType.${value}`) }));

    return (
        <EditorPage name="game" title={title} onSave={submit} onDelete={remove}>
            <DateField control={control} name="date" label={t('common.date')} />
            <OpponentField control={control} />
            <PickerField control={control} name="type" label={t('games.editor.type')} options={types} testID="game-type" />
            <ScoreFields control={control} />
            <PlateAppearancesField control={control} />
        </EditorPage>
    );
}

export function GameEditScreen(): ReactElement {
    const { t } = useWording();
    const route = useRecordRoute('games');
    return route ? <GameForm route={route} /> : <MissingRecord title={t('games.editor.editTitle')} />;
}
