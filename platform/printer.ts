import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Printer, PrintJob } from '../src/services/printer';

const FRAME_ID = 'print-frame';
/** Android would otherwise scale the page's text by the system's font size. */
const ACTUAL_TEXT_SIZE = 100;

function withPageRule({ html, page: { width, height, margin } }: PrintJob): string {
    return html.replace('</head>', `<style>@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }</style></head>`);
}

async function shareFile(job: PrintJob): Promise<void> {
    const { width, height, margin } = job.page;
    // iOS takes its margins as an option and Android from the style sheet. Neither gets both, so they cannot add up.
    const content =
        Platform.OS === 'ios'
            ? { html: job.html, margins: { top: margin, right: margin, bottom: margin, left: margin } }
            : { html: withPageRule(job), textZoom: ACTUAL_TEXT_SIZE };
    const printed = await printToFileAsync({ ...content, width, height });
    const named = new File(Paths.cache, job.fileName);
    await new File(printed.uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** In a browser expo-print prints the app itself. The frame stays until the next job, since a print dialog may outlive the call. */
async function printFromFrame(job: PrintJob): Promise<void> {
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: withPageRule(job) });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
    await new Promise((resolve) => {
        frame.addEventListener('load', resolve);
        document.body.append(frame);
    });
    // The dialog names its file after the tab.
    const { title } = document;
    document.title = job.fileName.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = title;
}

export const printer: Printer = { sharePdf: Platform.OS === 'web' ? printFromFrame : shareFile };
