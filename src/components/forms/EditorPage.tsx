import type { ReactElement, ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { AppButton, IconAction, Page } from '../common';

interface EditorPageProps {
    /** Begins the test ids of the page and its buttons. */
    name: string;
    title: string;
    onSave(): void;
    onDelete?(): void;
    children: ReactNode;
}

/** A form's page, with Save docked below it and Delete in its header. */
export function EditorPage({ name, title, onSave, onDelete, children }: EditorPageProps): ReactElement {
    const { t } = useWording();
    const deleteAction = onDelete && (
        <IconAction icon="trash-can-outline" tone="chalk" label={t('common.delete')} onPress={onDelete} testID={`${name}-delete`} />
    );
    const saveButton = <AppButton label={t('common.save')} onPress={onSave} testID={`${name}-save`} />;
    return (
        <Page title={title} actions={deleteAction} footer={saveButton} testID={`${name}-editor`}>
            {children}
        </Page>
    );
}
