import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Printer } from '../src/services/printer';

export const printer: Printer = {
    async sharePdf({ html, page }) {
        const { uri } = await printToFileAsync({ html, width: page.width, height: page.height });
        await shareAsync(uri, { mimeType: 'application/pdf' });
    },
};
