import type { ReactElement } from 'react';

import type { PeriodSummary } from '../../domain/periodSummary';
import { useWording } from '../../hooks/useWording';
import { FigureStrip } from '../common';

const FIGURES = [
    ['practiceDays', 'practice-days'],
    ['goalsMet', 'goals-met'],
    ['bestDay', 'best-day'],
    ['restDays', 'rest-days'],
] as const;

interface PeriodFiguresProps {
    summary: PeriodSummary;
    onNavy?: boolean;
    /** Starts each figure's test id. */
    testID: string;
}

export function PeriodFigures({ summary, onNavy, testID }: PeriodFiguresProps): ReactElement {
    const { t, number } = useWording();
    const figures = FIGURES.map(([name, id]) => ({
        label: t(`progress.figure.${name}`),
        value: number(summary[name]),
        testID: `${testID}-${id}`,
    }));
    return <FigureStrip figures={figures} onNavy={onNavy} />;
}
