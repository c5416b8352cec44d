import { fireEvent, screen } from 'expo-router/testing-library';

import { daysNewestFirst } from '../../src/domain/days';
import { logOf } from '../support/documents';
import { launch, press, resumeAt, type } from '../support/launch';
import { readDocument } from '../support/services';

const FOCUS = { nextFocus: 'Stay back', remindNext: true };
const focusCard = () => screen.queryByTestId('focus-reminder');

async function storedEntries({ services }) {
    const { months } = await readDocument(services.storage);
    return [...daysNewestFirst(months)].flatMap((day) => day.journalEntries);
}

describe('the journal editor', () => {
    test('saves a short note alone, once for a double tap, and takes the rest later', async () => {
        const app = await launch();
        await press('write-journal');
        expect(screen.getByTestId('journal-note')).toHaveProp('autoFocus', true);
        await type('journal-note', ' Timing felt late ');
        fireEvent.press(screen.getByTestId('journal-save'));
        await press('journal-save');
        expect(await storedEntries(app)).toMatchObject([{ date: '2027-01-07', note: 'Timing felt late', mood: null }]);

        await press('journal-line');
        await press('mood-4');
        await type('journal-wentWell', 'Level swing');
        await type('journal-noticed', '疲れると肩が開く');
        await press('journal-save');
        expect(await storedEntries(app)).toMatchObject([{ mood: 4, wentWell: 'Level swing', noticed: '疲れると肩が開く' }]);

        for (const id of ['journal-line', 'mood-4', 'journal-save']) await press(id);
        expect(await storedEntries(app)).toMatchObject([{ mood: null }]);
    });

    test('saves 199 characters and an emoji as 200 characters', async () => {
        const app = await launch({ url: '/journal' });
        const note = `${'あ'.repeat(199)}🔥`;
        await type('journal-note', note);
        expect(screen.getByText('200/200', { includeHiddenElements: true })).toBeOnTheScreen();
        await press('journal-save');
        expect(await storedEntries(app)).toMatchObject([{ note }]);
    });

    test('refuses over-long text beside its field and keeps all of it', async () => {
        const app = await launch({ url: '/journal' });
        await type('journal-note', 'a'.repeat(201));
        await type('journal-noticed', 'b'.repeat(1001));
        await press('journal-save');
        expect(screen.getByText('Too long. Use up to 200 characters.')).toBeVisible();
        expect(screen.getByText('Too long. Use up to 1,000 characters.')).toBeVisible();
        expect(screen.getByTestId('journal-note')).toHaveDisplayValue('a'.repeat(201));
        expect(screen.getByTestId('journal-noticed')).toHaveDisplayValue('b'.repeat(1001));
        expect(await storedEntries(app)).toEqual([]);
    });

    test('asks for a note, and for a focus only while its reminder is on', async () => {
        const noFocus = 'Write a focus, or turn off the reminder below.';
        await launch({ url: '/journal' });
        await type('journal-note', '　 ');
        await press('journal-remind');
        expect(screen.queryByText(noFocus)).toBeNull();
        await press('journal-save');
        expect(screen.getByText(noFocus)).toBeVisible();
        await press('journal-remind');
        expect(screen.queryByText(noFocus)).toBeNull();
        expect(screen.getByText('Fill this in to save.')).toBeVisible();
    });

    test('refuses a future date that arrives by link', async () => {
        const app = await launch({ url: '/journal?date=2027-01-08' });
        expect(screen.getByText('Choose today or an earlier date.')).toBeVisible();
        await type('journal-note', 'Tomorrow');
        await press('journal-save');
        expect(screen.getByTestId('journal-note')).toHaveDisplayValue('Tomorrow');
        expect(await storedEntries(app)).toEqual([]);
    });

    test('opens on today for a link whose date does not exist', async () => {
        await launch({ url: '/journal?date=2026-02-30' });
        expect(screen.getByText('Today, Jan 7')).toBeVisible();
    });

    test('lets an entry from a time zone ahead keep its date', async () => {
        const app = await launch({ url: '/journal?id=ahead', log: logOf({ '2027-01-08': { journals: [{ id: 'ahead' }] } }) });
        await type('journal-note', 'Written in Tokyo');
        await press('journal-save');
        expect(await storedEntries(app)).toMatchObject([{ date: '2027-01-08', note: 'Written in Tokyo' }]);
    });

    test('keeps the draft through a failed save, and asks before dropping it', async () => {
        const app = await launch();
        await press('write-journal');
        await type('journal-note', 'Keep me');
        app.services.storage.isFull = true;
        for (const id of ['journal-save', 'back', 'confirm-decline']) await press(id);
        expect(screen.getByTestId('journal-note')).toHaveDisplayValue('Keep me');
        app.services.storage.isFull = false;
        await press('journal-save');
        expect(await storedEntries(app)).toMatchObject([{ note: 'Keep me' }]);
    });
});

describe('a focus reminder', () => {
    test('outlasts a rest day and a gap, and ends with the next practice day', async () => {
        await launch();
        await press('write-journal');
        await type('journal-note', 'Out in front');
        await type('journal-nextFocus', 'Stay back');
        await press('journal-remind');
        await press('journal-save');
        expect(screen.getByText('Next session: Stay back')).toBeVisible();
        expect(focusCard()).toBeNull();

        await resumeAt('2027-01-08T19:00:00');
        await press('mark-rest');
        expect(focusCard()).toHaveTextContent(/Focus from Jan 7.*Stay back/);

        await resumeAt('2027-02-03T19:00:00');
        await press('add-10');
        expect(focusCard()).toHaveTextContent(/Stay back/);

        await resumeAt('2027-02-04T19:00:00');
        expect(focusCard()).toBeNull();
    });

    test('follows an edit of its entry, and goes when the entry is deleted', async () => {
        const app = await launch({ log: logOf({ '2027-01-05': { journals: [FOCUS] } }) });
        await press('focus-open');
        await type('journal-nextFocus', 'Hands inside');
        await press('journal-save');
        expect(focusCard()).toHaveTextContent(/Hands inside/);

        for (const id of ['focus-open', 'journal-delete', 'confirm-accept']) await press(id);
        expect(app.pathname()).toBe('/');
        expect(focusCard()).toBeNull();
        expect(await storedEntries(app)).toEqual([]);
    });

    test('can be ticked off, and brought back with Undo', async () => {
        const app = await launch({ log: logOf({ '2027-01-05': { journals: [FOCUS] } }) });
        await press('focus-done');
        expect(focusCard()).toBeNull();
        expect(await storedEntries(app)).toMatchObject([{ ...FOCUS, reminderShown: true }]);
        await press('notice-action');
        expect(focusCard()).toHaveTextContent(/Stay back/);
    });

    test('is one of three until the rest are asked for', async () => {
        await launch({ log: logOf({ '2027-01-05': { journals: Array(5).fill(FOCUS) } }) });
        expect(screen.getAllByTestId('focus-reminder')).toHaveLength(3);
        await press(screen.getByText('Show 2 more'));
        expect(screen.getAllByTestId('focus-reminder')).toHaveLength(5);
    });
});
