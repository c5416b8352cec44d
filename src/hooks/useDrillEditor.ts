import { useWatch } from 'react-hook-form';

import { useAppDispatch } from './store';
import { useAskToDelete } from './useAskToDelete';
import { type EditorForm, useEditorForm } from './useEditorForm';
import { useOpeningValue } from './useOpeningValue';
import { useWording } from './useWording';
import { type DrillDraft, drillSchema } from '../domain/drillForms';
import { type DrillName, findNamesake, isDrillInUse, NEW_DRILL_UNIT } from '../domain/drills';
import type { Drill } from '../domain/records';
import { selectDrills } from '../state/drills/selectors';
import { deleteDrill, saveDrill } from '../state/drills/thunks';
import { selectLog } from '../state/log/selectors';

export type DrillEditor = EditorForm<DrillDraft, DrillDraft> & {
    isInUse: boolean;
    /** Another drill that already has the typed name and unit. */
    rival: Drill | undefined;
    /** Absent for a new drill, and for one in use. */
    remove?(): Promise<void>;
};

export function useDrillEditor(drill: Drill | undefined, suggestedName: string): DrillEditor {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    const askToDelete = useAskToDelete();
    const drills = useOpeningValue(selectDrills);
    const isInUse = useOpeningValue((state) => drill !== undefined && isDrillInUse(selectLog(state), drill.id));

    // A restored backup may hold namesakes, and each may keep the name it has.
    const rivalOf = (draft: DrillName): Drill | undefined =>
        drill && findNamesake([drill], draft) ? undefined : findNamesake(drills, draft);

    const form = useEditorForm({
        schema: drillSchema,
        defaultValues: drill ?? { name: suggestedName, unit: NEW_DRILL_UNIT, archived: false },
        save: async (values) => !rivalOf(values) && dispatch(saveDrill(values, drill?.id)),
    });
    const [name, unit] = useWatch({ control: form.control, name: ['name', 'unit'] });

    async function remove(unused: Drill): Promise<void> {
        const question = {
            title: t('drills.editor.deleteTitle', { name: unused.name }),
            message: t('drills.editor.deleteMessage'),
        };
        if (await askToDelete(question, deleteDrill(unused.id))) form.leave();
    }

    return { ...form, isInUse, rival: rivalOf({ name, unit }), remove: drill && !isInUse ? () => remove(drill) : undefined };
}
