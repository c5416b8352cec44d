import { shallowEqual } from 'react-redux';

import { useAppSelector } from './store';
import { useWording } from './useWording';
import { battingLine, outcomeOf } from '../domain/batting';
import type { NumberedGame } from '../domain/gameList';
import type { HistoryRecord } from '../domain/history';
import { matchingSentence } from '../domain/historySearch';
import type { JournalEntry } from '../domain/records';
import { meetsGoal } from '../domain/swings';
import { scoreLine } from '../i18n/gameWording';
import type { Wording } from '../i18n/wording';
import { selectDrillsById } from '../state/drills/selectors';
import { selectGoalOn } from '../state/log/selectors';

export interface RecordSummary {
    title: string;
    subtitle: string;
}

function journalSummary(entry: JournalEntry, query: string, { t }: Wording): RecordSummary {
    const usual = entry.mood ? t('history.felt', { mood: t(`baseball.mood.${entry.mood}`) }) : t('history.kind.journal');
    return { title: entry.note, subtitle: matchingSentence(entry, query) ?? usual };
}

function gameSummary({ game, number }: NumberedGame, { t }: Wording): RecordSummary {
    const { opponent } = game;
    const { plateAppearances, hits, atBats } = battingLine(game.plateAppearances);
    const score = `${t(`baseball.outcomeShort.${outcomeOf(game)}`)} ${scoreLine(game)}`;
    const facts = [
        number && t('games.gameNumber', { number }),
        t(`baseball.gameType.${game.type}`),
        plateAppearances > 0 && t('baseball.hitsForAtBats', { hits, atBats }),
    ];
    return {
        title: opponent ? `${score} ${t('history.versus', { opponent })}` : score,
        subtitle: facts.filter(Boolean).join(' · '),
    };
}

/** A record in two lines. During a search, a journal entry's second line shows what was found. */
export function useRecordSummary(record: HistoryRecord, query: string): RecordSummary {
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
                return journalSummary(record.entry, query, wording);
            case 'game':
                return gameSummary(record, wording);
            case 'rest':
                return { title: t('history.kind.rest'), subtitle: t('today.resting') };
        }
    }, shallowEqual);
}
