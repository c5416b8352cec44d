import { type ComponentType, createElement, useEffect, useState } from 'react';

export type Parts = typeof import('./parts');

let loadedParts: Parts | undefined;

/**
 * One of the parts that load after the first frame. The ring asks for them at launch, so they are in hand before any other is needed.
 * Not `React.lazy`, which suspends each component once even then, and holds its fallback for 300 ms.
 */
export function deferred<Props extends object>(
    pick: (parts: Parts) => ComponentType<Props>,
    Placeholder?: ComponentType<Props>
): ComponentType<Props> {
    return function Deferred(props) {
        const [{ parts, error }, setOutcome] = useState<{ parts?: Parts; error?: Error }>({ parts: loadedParts });

        useEffect(() => {
            if (parts) return;
            import('./parts').then(
                (arrived) => setOutcome({ parts: (loadedParts = arrived) }),
                (failure: Error) => setOutcome({ error: failure })
            );
        }, [parts]);

        if (parts) return createElement(pick(parts), props);
        if (Placeholder) return <Placeholder {...props} />;
        if (error) throw error;
        return null;
    };
}
