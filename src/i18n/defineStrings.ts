/** An area's strings in both languages. A key that either lacks fails the type check. */
export function defineStrings<Strings>(en: Strings, ja: NoInfer<Strings>): { en: Strings; ja: Strings } {
    return { en, ja };
}
