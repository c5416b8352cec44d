/** Drags a row to the left with the mouse, to show its actions. */
export async function swipeOpen(page, row) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await page.mouse.move(x + width - 30, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 220, y + height / 2, { steps: 12 });
    await page.mouse.up();
}
