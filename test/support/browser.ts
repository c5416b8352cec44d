import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, failing on any console error or uncaught exception. */
export const test = base.extend({
    page: async ({ page }, run) => {
        const errors = [];
        page.on('pageerror', (error) => errors.push(error.stack));
        page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
        await run(page);
        expect(errors).toEqual([]);
    },
});

export { expect };

/** Screens lower in the stack stay in the document, hidden. */
export const byId = (page, id) => page.getByTestId(id).filter({ visible: true });
export const byText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** Sets the page's clock, which then runs on. */
export const setClock = (page, moment = '2027-01-07T19:00:00Z') => page.clock.install({ time: new Date(moment) });

export async function expectAccessible(page) {
    const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
    expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join('\n')}`)).toEqual([]);
}

/** Waits until the app has no save under way, which is when it would let its tab close without asking. */
export const untilSaved = (page) =>
    expect.poll(() => page.evaluate(() => dispatchEvent(new Event('beforeunload', { cancelable: true })))).toBe(true);
