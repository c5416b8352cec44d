import { byId, byText, expect, expectAccessible, setClock, test, untilSaved } from '../support/browser';
import { swipeOpen } from '../support/swipe';

const dot = (page, date, kind) => byId(page, `day-${date}`).getByTestId(`dot-${kind}`);
const leftEdge = async (row) => Math.round((await row.boundingBox()).x);
const rows = (page) => byId(page, /^record-/);

test.beforeEach(({ page }) => setClock(page));

test('acceptance 12, delete: a journal deleted from History leaves the calendar dot and the list', async ({ page }) => {
    await page.goto('/history?sample=season');
    await expect(dot(page, '2027-01-06', 'journal')).toBeVisible();
    await byId(page, 'history-list').click();
    await byId(page, 'history-filter-journal').click();
    await expect(byId(page, 'record-swings')).toHaveCount(0);
    await expect(byText(page, 'Wednesday, Jan 6')).toBeVisible();

    await byId(page, 'history-calendar').click();
    await byId(page, 'day-2027-01-06').click();
    await byId(page, 'record-journal').click();
    await byId(page, 'delete-record').click();
    await byId(page, 'confirm-accept').click();

    await expect(dot(page, '2027-01-06', 'swings')).toBeVisible();
    await expect(dot(page, '2027-01-06', 'journal')).toHaveCount(0);
    await expect(byId(page, 'record-journal')).toHaveCount(0);
    await byId(page, 'history-list').click();
    await expect(byId(page, 'record-journal').first()).toBeVisible();
    await expect(byText(page, 'Wednesday, Jan 6')).toHaveCount(0);

    await untilSaved(page);
    await page.reload();
    await expect(dot(page, '2027-01-06', 'swings')).toBeVisible();
    await expect(dot(page, '2027-01-06', 'journal')).toHaveCount(0);
});

test('a swipe offers edit and delete on one row at a time, without opening the record', async ({ page }) => {
    await page.goto('/history?sample=season');
    await byId(page, 'day-2027-01-06').click();
    const swings = byId(page, 'record-swings');
    const closedEdge = await leftEdge(swings);

    await swipeOpen(page, byId(page, 'record-journal'));
    await expect(byId(page, 'swipe-edit')).toHaveCount(1);
    await expectAccessible(page);
    await swipeOpen(page, swings);
    await expect(byId(page, 'swipe-edit')).toHaveCount(1);
    await byId(page, 'swipe-edit').click();
    await expect(page.getByRole('button', { name: /^Logging to .*Jan 6/ })).toBeVisible();

    await byId(page, 'tab-history').click();
    await expect.poll(() => leftEdge(swings)).toBe(closedEdge);
    await swipeOpen(page, swings);
    await byId(page, 'swipe-delete').click();
    await byId(page, 'confirm-accept').click();
    await expect(dot(page, '2027-01-06', 'swings')).toHaveCount(0);
    await byId(page, 'record-journal').click();
    await expect(byId(page, 'opened-record')).toContainText('What I noticed');
});

test('an open swipe does not pass to the record that takes its row', async ({ page }) => {
    await page.goto('/history?sample=season');
    await byId(page, 'history-list').click();
    const topRow = rows(page).first();
    const closedEdge = await leftEdge(topRow);
    await swipeOpen(page, topRow);
    await expect(byId(page, 'swipe-delete')).toBeVisible();
    await byId(page, 'history-search').fill('ＣＵＲＶＥ');
    await expect(topRow).toContainText('Stayed back on the curve');
    await expect(byId(page, 'swipe-delete')).toHaveCount(0);
    await expect.poll(() => leftEdge(topRow)).toBe(closedEdge);
});

test('a record survives a reload, and editing its swings returns to the one set of tabs', async ({ page }) => {
    await page.goto('/history?sample=season');
    await byId(page, 'day-2027-01-06').click();
    await byId(page, 'record-swings').click();
    await expect(page).toHaveURL(/\/record\?/);
    await untilSaved(page);
    await page.reload();
    await expect(byId(page, 'opened-record')).toContainText('Wed, Jan 6, 2027');
    await byId(page, 'edit-record').click();
    await expect(page.getByRole('button', { name: /^Logging to .*Jan 6/ })).toBeVisible();
    await expect(page.getByTestId('tab-today')).toHaveCount(1);
});

test('the list reaches older months with few rows mounted, and keeps its place', async ({ page }) => {
    await page.goto('/history?sample=season');
    await byId(page, 'history-list').click();
    await expect(async () => {
        await byId(page, 'history-records').evaluate((list) => (list.scrollTop = list.scrollHeight));
        await expect(page.getByText(/Jul 1\d, 2026/).first()).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [100] });
    expect(await rows(page).count()).toBeLessThan(60);

    await byId(page, 'history-records').evaluate((list) => (list.scrollTop -= 1200));
    const landmark = byText(page, 'Sat, Jul 18, 2026');
    await landmark.evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
    await landmark.hover();
    const { x, y } = await landmark.boundingBox();
    await page.mouse.click(x + 100, y + 60);
    await byId(page, 'back').click();
    await expect(landmark).toBeInViewport();
    await byId(page, 'tab-today').click();
    await byId(page, 'add-10').click();
    await byId(page, 'tab-history').click();
    await expect(landmark).toBeInViewport();
    expect(await rows(page).count()).toBeLessThan(60);
});

test('the list follows records that went while its tab was hidden', async ({ page }) => {
    await page.goto('/');
    for (const id of ['add-10', 'mark-rest', 'tab-history', 'history-list']) await byId(page, id).click();
    await expect(rows(page)).toHaveCount(2);
    for (const id of ['tab-today', 'undo']) await byId(page, id).click();
    await page.setViewportSize({ width: 400, height: 800 });
    await byId(page, 'tab-history').click();
    await expect(rows(page)).toHaveText([/Rest day/]);
});

test.describe('west of Greenwich', () => {
    test.use({ timezoneId: 'America/Los_Angeles', viewport: { width: 320, height: 568 } });

    test('a narrow phone shows the whole month from Sunday, in full-size targets', async ({ page }) => {
        await page.goto('/history');
        await expect(byId(page, /^day-2027-01-/)).toHaveCount(31);
        const saturday = await byId(page, 'day-2027-01-02').boundingBox();
        const sunday = await byId(page, 'day-2027-01-03').boundingBox();
        expect(sunday.y).toBeGreaterThan(saturday.y);
        expect(Math.min(sunday.width, sunday.height)).toBeGreaterThanOrEqual(44);
        await byId(page, 'day-2027-01-03').click();
        await expect(byText(page, 'Sunday, Jan 3')).toBeInViewport();
    });
});
