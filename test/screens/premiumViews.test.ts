import { fireEvent, screen } from 'expo-router/testing-library';

import { logOf } from '../support/documents';
import { launch, press, settle } from '../support/launch';
import { TEE } from '../support/practiceDays';
import { createTestServices } from '../support/services';

const practice = () =>
    logOf(
        {
            '2026-12-05': {
                swings: 600,
                drills: [{ drillId: TEE.id, amount: 50 }],
                games: [{ results: ['single', 'flyout', 'flyout', 'flyout'] }],
            },
            '2026-12-28': { swings: 400, goal: 500 },
            '2027-01-05': {
                swings: 1200,
                journals: [{}],
                games: [{ opponent: '<script>', results: ['double', 'flyout', 'strikeout'] }],
            },
        },
        { drills: [TEE] }
    );

const open = (url, premium = 'active') => launch({ url, log: practice(), services: createTestServices({ switches: { premium } }) });

async function openCompare() {
    await open('/progress');
    await press('progress-compare');
    fireEvent(screen.getByTestId('compare-chart'), 'layout', { nativeEvent: { layout: { width: 330 } } });
    await settle();
}

function expectRow(id, ...texts) {
    ['subject', 'baseline', 'change'].forEach((column, index) =>
        expect(screen.getByTestId(`compare-${id}-${column}`)).toHaveTextContent(texts[index])
    );
}

test.each([
    ['the free plan', null],
    ['a lapsed plan', 'lapsed'],
])('on %s both views are locked, say what they would show and lead to the Paywall', async (_, premium) => {
    const app = await open('/progress', premium);
    await press('progress-compare');
    expect(screen.getByTestId('premium-lock')).toHaveTextContent(/side by side/);
    expect(screen.queryByTestId('compare-swings-subject')).toBeNull();
    await press('open-report');
    expect(screen.getByTestId('premium-lock')).toHaveTextContent(/PDF/);
    expect(screen.queryByTestId('make-pdf')).toBeNull();
    await press(screen.getByText('See Premium'));
    expect(app.pathname()).toBe('/paywall');
});

describe('Compare', () => {
    test('opens on this month against the last, and says that their lengths differ', async () => {
        await openCompare();
        expectRow('swings', '1,200', '1,000', '+200+20%');
        expectRow('per-practice-day', '1,200', '500', '+700+140%');
        expectRow('practice-days', '1', '2', '−1−50%');
        expectRow('goals-met', '1', '1', '±0±0%');
        expectRow('drill-tee', '0', '50', '−50−100%');
        expectRow('avg', '.333', '.250', '+.083');
        expect(screen.getByText(/A has 7 days and B has 31 days/)).toBeVisible();
    });

    test('steps through weeks, into empty ones', async () => {
        await openCompare();
        await press('period-week');
        expect(screen.getByTestId('baseline-name')).toHaveTextContent('Dec 27 – Jan 2');
        expect(screen.getByTestId('subject-later')).toBeDisabled();
        expectRow('avg', '.333', '---', '—');

        await press('baseline-earlier');
        expect(screen.getByText('Period B has no records.')).toBeVisible();
        expectRow('per-practice-day', '1,200', '—', '—');

        for (const id of ['subject-earlier', 'subject-earlier']) await press(id);
        expect(screen.getByText('Nothing to compare yet')).toBeVisible();
    });

    test('takes a custom range from the calendar', async () => {
        await openCompare();
        for (const id of ['period-custom', 'baseline-end']) await press(id);
        await press('day-2026-12-07');
        expectRow('swings', '1,200', '600', '+600+100%');
        expect(screen.queryByText(/A has/)).toBeNull();
    });
});

describe('Report', () => {
    test('shows what it will hold, and prints the chosen period', async () => {
        const { services } = await open('/report');
        expect(screen.getByTestId('report-total')).toHaveTextContent('1,200');
        expect(screen.getByTestId('report-contents')).toHaveTextContent(/Journal excerpts\s?1 of 1/);
        await press('report-earlier');
        expect(screen.getByTestId('report-total')).toHaveTextContent('1,000');
        await press('make-pdf');
        expect(services.printer.sharePdf).toHaveBeenCalledWith({
            fileName: 'hitofuri-report-2026-12-01-to-2026-12-31.pdf',
            html: expect.stringContaining('<b>1,000</b>Swings'),
            page: expect.objectContaining({ width: 612 }),
        });
    });

    test('a double tap makes one PDF', async () => {
        const { services } = await open('/report');
        services.printer.sharePdf.mockReturnValue(new Promise(() => {}));
        for (const id of ['make-pdf', 'make-pdf']) await press(id);
        expect(services.printer.sharePdf).toHaveBeenCalledTimes(1);
    });

    test('a failure is told, and can be tried again', async () => {
        const { services } = await open('/report');
        services.printer.sharePdf.mockRejectedValueOnce(new Error('Disk full'));
        await press('make-pdf');
        expect(screen.getByText('The PDF could not be made')).toBeOnTheScreen();
        await press('make-pdf');
        expect(services.printer.sharePdf).toHaveBeenCalledTimes(2);
    });
});
