// The ring and modal libraries each call a deprecated helper, and development builds would say so on every tap.
const KNOWN_WARNING = /`createAnimatedPropAdapter` is no longer necessary|InteractionManager has been deprecated/;

const { warn } = console;

console.warn = (...parts: unknown[]): void => {
    if (!KNOWN_WARNING.test(String(parts[0]))) warn(...parts);
};
