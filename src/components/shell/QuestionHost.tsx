import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Ask, AskContext, type Question } from '../../hooks/useAsk';
import { useWording } from '../../hooks/useWording';
import { AppButton, AppDialog, AppText } from '../common';

type OpenQuestion = Question & { settle(accepted: boolean): void };

export function QuestionHost({ children }: { children: ReactNode }): ReactElement {
    const { t } = useWording();
    const [open, setOpen] = useState<OpenQuestion | null>(null);

    const ask = useCallback<Ask>((question) => {
        Keyboard.dismiss();
        return new Promise((settle) => setOpen({ ...question, settle }));
    }, []);

    const answer = (accepted: boolean): void => {
        setOpen(null);
        open?.settle(accepted);
    };

    return (
        <AskContext value={ask}>
            {children}
            {open && (
                <AppDialog
                    title={open.title}
                    onDismiss={() => answer(false)}
                    actions={
                        <>
                            <AppButton
                                grow
                                look="outline"
                                label={open.declineLabel ?? t('common.cancel')}
                                onPress={() => answer(false)}
                                testID="confirm-decline"
                            />
                            <AppButton
                                grow
                                look={open.destructive ? 'danger' : 'primary'}
                                label={open.acceptLabel}
                                onPress={() => answer(true)}
                                testID="confirm-accept"
                            />
                        </>
                    }
                >
                    {open.message ? <AppText tone="muted">{open.message}</AppText> : null}
                </AppDialog>
            )}
        </AskContext>
    );
}
