import { createContext, use } from 'react';

export interface Question {
    title: string;
    message: string;
    acceptLabel: string;
    declineLabel?: string;
    destructive?: boolean;
}

export type Ask = (question: Question) => Promise<boolean>;

export const AskContext = createContext<Ask>(() => Promise.reject(new Error('useAsk needs a QuestionHost')));

/** An awaited yes or no. iOS shows one modal at a time, so do not ask while another dialog is open. */
export const useAsk = (): Ask => use(AskContext);
