import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Ask, AskContext, type Question } from '../../hooks/useAsk';
import { AppButton, AppDialog, AppText } from '../common';

type OpenQuestion = Question & { settle(accepted: boolean): void };

export function QuestionHost({ children }: { children: ReactNode }): ReactElement {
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
                    dismissLabel={open.declineLabel}
                    dismissTestID="confirm-decline"
                    action={
                        <AppButton
                            grow
                            look={open.destructive ? 'danger' : 'primary'}
                            label={open.acceptLabel}
                            onPress={() => answer(true)}
                            testID="confirm-accept"
                        />
                    }
                >
                    <AppText tone="muted">{open.message}</AppText>
                </AppDialog>
            )}
        </AskContext>
    );
}
