import { shallowEqual } from 'react-redux';

import { useAppSelector } from './store';
import { useWording } from './useWording';
import { outcomeOf } from '../domain/batting';
import type { NumberedGame } from '../domain/gameList';
import type { HistoryRecord } from '../domain/history';
import type { JournalEntry } from '../domain/records';
import { meetsGoal } from '../domain/swings';
import { battingInWords, gameLabels, scoreLine } from '../i18n/gameWording';
import type { Wording } from '../i18n/wording';
import { selectDrillsById } from '../state/drills/selectors';
import { selectGoalOn } from '../state/log/selectors';

export interface RecordSummary {
    title: string;
    subtitle: string;
}

function journalSummary(entry: JournalEntry, { t }: Wording): RecordSummary {
    const subtitle = entry.mood ? t('history.felt', { mood: t(`baseball.mood.${entry.mood}`) }) : t('history.kind.journal');
    return { title: entry.note, subtitle };
}

function gameSummary(numbered: NumberedGame, wording: Wording): RecordSummary {
    const { t } = wording;
    const { game } = numbered;
    const { opponent } = game;
    const score = `${t(`baseball.outcomeShort.${outcomeOf(game)}`)} ${scoreLine(game)}`;
    const facts = [...gameLabels(wording, numbered), battingInWords(wording, game)];
    return {
        title: opponent ? `${score} ${t('history.versus', { opponent })}` : score,
        subtitle: facts.filter(Boolean).join(' · '),
    };
}

/** A record in two lines. */
export function useRecordSummary(record: HistoryRecord): RecordSummary {
    const wording = useWording();
    const { t, amount } = wording;
    return useAppSelector((state): RecordSummary => {
        switch (record.kind) {
            case 'swings': {
                const goal = selectGoalOn(state, record.date);
                const subtitle = t(meetsGoal(record.total, goal) ? 'history.goalMet' : 'history.goal', { goal });
                return { title: t('history.swings', { total: record.total }), subtitle };
            }
            case 'drill': {
                const drill = selectDrillsById(state).get(record.entry.drillId);
                return { title: drill?.name ?? '', subtitle: drill ? amount(record.entry.amount, drill.unit) : '' };
            }
            case 'journal':
                return journalSummary(record.entry, wording);
            case 'game':
                return gameSummary(record, wording);
            case 'rest':
                return { title: t('history.kind.rest'), subtitle: t('today.resting') };
        }
    }, shallowEqual);
}
