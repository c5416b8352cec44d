import fc from 'fast-check';

import { describeCrash } from '../telemetry';

const thrown = (message, stack) => Object.assign(new TypeError(message), { stack });

test.each([
    ['Hermes on Android', 'TypeError: x\n    at save (address at index.android.bundle:1:2345)', 'index.android.bundle'],
    [
        'Hermes on iOS',
        'TypeError: x\n    at save (address at /var/containers/5F2A/Hitofuri.app/main.jsbundle:1:2345)',
        'main.jsbundle',
    ],
    ['Chromium', 'TypeError: x\n    at https://app.example/static/index-9f.js?id=7:1:2345', 'index-9f.js'],
    ['Safari', 'save@https://app.example/static/index-9f.js:1:2345\nforEach@[native code]', 'index-9f.js'],
])('a stack from %s gives the script and the position', (_engine, stack, file) => {
    expect(describeCrash(thrown('x', stack))).toEqual({
        type: 'crash',
        errorClass: 'TypeError',
        frames: [{ file, line: 1, column: 2345 }],
    });
});

test('a report is the same whatever the message says, even if it looks like a stack', () => {
    const line = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('    at elbow (sore.js:4:2)'));
    fc.assert(
        fc.property(fc.array(line), (lines) => {
            const message = lines.join('\n');
            expect(describeCrash(thrown(message, `TypeError: ${message}\n    at save (app.js:3:9)`))).toEqual({
                type: 'crash',
                errorClass: 'TypeError',
                frames: [{ file: 'app.js', line: 3, column: 9 }],
            });
        })
    );
});

test('text that is thrown, or put in an error’s name, is left out', () => {
    expect(describeCrash('My elbow hurts')).toEqual({ type: 'crash', errorClass: 'NonError', frames: [] });
    expect(describeCrash(Object.assign(new Error(), { name: 'Gulls' })).errorClass).toBe('Error');
});

test('a runaway stack is cut to 30 frames', () => {
    expect(describeCrash(thrown('', '\n    at again (app.js:1:1)'.repeat(500))).frames).toHaveLength(30);
});
