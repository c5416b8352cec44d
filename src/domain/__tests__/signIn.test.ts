import fc from 'fast-check';

import { drawCode, secondsUntilResend } from '../signIn';
import { codeField, emailField } from '../signInFields';

test('every draw gives six digits that the code field reads back', () => {
    fc.assert(
        fc.property(fc.integer({ min: 0, max: 2 ** 32 - 1 }), (draw) => {
            const code = drawCode(jest.fn(() => 7).mockReturnValueOnce(draw));
            expect(code).toMatch(/^\d{6}$/);
            expect(codeField.parse(code)).toBe(code);
        })
    );
});

test('a draw that would favour low codes is thrown back', () => {
    expect(drawCode(jest.fn(() => 42).mockReturnValueOnce(4_294_000_000))).toBe('000042');
    expect(drawCode(() => 4_293_999_999)).toBe('999999');
});

test.each([
    [0, 30],
    [29_999, 1],
    [30_000, 0],
    [-3_600_000, 0],
])('%i ms after sending, a resend is %i s away', (now, seconds) => {
    expect(secondsUntilResend({ sentAt: 0 }, now)).toBe(seconds);
});

test.each(['042917', ' 042 917\n', '042-917', '０４２９１７'])('the code %p is read as 042917', (typed) => {
    expect(codeField.parse(typed)).toBe('042917');
});

test.each(['', '42917', '0429170', 'O42917'])('%p is not a code', (typed) => {
    expect(codeField.safeParse(typed).success).toBe(false);
});

test.each([' Player@Example.com ', 'ｐｌａｙｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ'])('the address %p is read plainly', (typed) => {
    expect(emailField.parse(typed)).toBe('player@example.com');
});

test.each([
    ['nothing', ''],
    ['no domain', 'player@'],
    ['two addresses', 'a@example.com, b@example.com'],
    ['a second line', 'a@example.com\nb@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
])('an address of %s is refused', (_case, typed) => {
    expect(emailField.safeParse(typed).success).toBe(false);
});
