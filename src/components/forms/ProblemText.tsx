import type { ReactElement } from 'react';

import type { FieldProblem } from '../../domain/fields';
import { LIMITS } from '../../domain/limits';
import { useWording } from '../../hooks/useWording';
import { AppText } from '../common';

export function ProblemText({ children }: { children: string }): ReactElement {
    return (
        <AppText variant="bodySmall" tone="danger" role="alert">
            {children}
        </AppText>
    );
}

interface FieldProblemTextProps {
    /** The message of a schema from `domain/fields`. */
    problem: string | undefined;
    limit?: number;
}

export function FieldProblemText({ problem, limit }: FieldProblemTextProps): ReactElement | null {
    const { t } = useWording();
    return problem ? <ProblemText>{t(`common.problem.${problem as FieldProblem}`, { ...LIMITS, limit })}</ProblemText> : null;
}
