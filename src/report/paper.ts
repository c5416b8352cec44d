import type { PrintJob } from '../services/printer';

export type Paper = 'a4' | 'letter';

const MARGIN = 40;

export const PAGES: Record<Paper, PrintJob['page']> = {
    a4: { width: 595, height: 842, margin: MARGIN },
    letter: { width: 612, height: 792, margin: MARGIN },
};

/** The regions to which Unicode's CLDR gives US Letter. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export const paperIn = (region: string | null): Paper => (region && LETTER_REGIONS.includes(region) ? 'letter' : 'a4');
