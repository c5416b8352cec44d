import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { printer } from '../printer';

const mockDisk = new Map();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        constructor(...parts) {
            this.uri = parts.join('/');
        }

        // As on a phone, a move takes time and refuses to replace a file unless told to.
        async move({ uri }, { overwrite = false } = {}) {
            await Promise.resolve();
            if (mockDisk.has(uri) && !overwrite) throw new Error('Destination already exists');
            mockDisk.set(uri, mockDisk.get(this.uri)).delete(this.uri);
        }
    },
}));

const jobSaying = (words) => ({
    fileName: 'report.pdf',
    html: `<head></head>${words}`,
    page: { width: 595, height: 842, margin: 40 },
});

let shared;

beforeEach(() => {
    shared = [];
    mockDisk.clear();
    printToFileAsync.mockImplementation(async ({ html }) => {
        mockDisk.set('file:///cache/Print/5F1C.pdf', html);
        return { uri: 'file:///cache/Print/5F1C.pdf' };
    });
    shareAsync.mockImplementation(async (uri, options) => shared.push({ uri, content: mockDisk.get(uri), ...options }));
});

test('the margins are given once, in the way that this system takes them', async () => {
    await printer.sharePdf(jobSaying('December'));
    const margins = Platform.select({
        ios: { html: '<head></head>December', margins: { top: 40, right: 40, bottom: 40, left: 40 } },
        android: { html: '<head><style>@page { size: 595pt 842pt; margin: 40pt; }</style></head>December', textZoom: 100 },
    });
    expect(printToFileAsync).toHaveBeenLastCalledWith({ width: 595, height: 842, ...margins });
});

test('the file is shared under its name, and a second report of the same period replaces the first', async () => {
    await printer.sharePdf(jobSaying('first'));
    await printer.sharePdf(jobSaying('second'));
    expect(shared).toMatchObject([
        { uri: 'file:///cache/report.pdf', mimeType: 'application/pdf', content: expect.stringContaining('first') },
        { uri: 'file:///cache/report.pdf', content: expect.stringContaining('second') },
    ]);
    expect([...mockDisk.keys()]).toEqual(['file:///cache/report.pdf']);
});

test('a failed print is passed on, and nothing is shared', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('Disk full'));
    await expect(printer.sharePdf(jobSaying('December'))).rejects.toThrow('Disk full');
    expect(shared).toEqual([]);
});
