const { readFileSync } = require('node:fs');

const { chromium } = require('@playwright/test');

const launchOptions = require('./chromium');

const NAVY = '#0B1F3A';
const MARK = `url(data:image/svg+xml;base64,${readFileSync('assets/mark.svg', 'base64')})`;

// `fill` is the mark's share of the side. Android crops an adaptive icon to its middle 61%.
const ICONS = {
    icon: { side: 1024, fill: 72, ground: NAVY },
    'adaptive-icon': { side: 1024, fill: 52 },
    'monochrome-icon': { side: 1024, fill: 52, silhouette: true },
    'notification-icon': { side: 96, fill: 92, silhouette: true },
    splash: { side: 1024, fill: 66 },
    favicon: { side: 48, fill: 88, ground: NAVY },
};

async function drawIcons() {
    const browser = await chromium.launch(launchOptions);
    for (const [name, { side, fill, ground = '', silhouette }] of Object.entries(ICONS)) {
        const page = await browser.newPage({ viewport: { width: side, height: side } });
        const image = `${MARK} center / ${fill}% no-repeat`;
        const paint = silhouette ? `background: white; mask: ${image} luminance` : `background: ${image} ${ground}`;
        await page.setContent(`<div style="position: fixed; inset: 0; ${paint}"></div>`);
        await page.screenshot({ path: `assets/${name}.png`, omitBackground: !ground });
    }
    await browser.close();
}

drawIcons();
