import { useLayoutEffect, useState } from 'react';

const mounted: ((isFrontmost: boolean) => void)[] = [];

const tellEach = (): void => mounted.forEach((tell) => tell(tell === mounted.at(-1)));

/** True for the caller that mounted last. */
export function useIsFrontmost(): boolean {
    const [isFrontmost, tell] = useState(true);
    useLayoutEffect(() => {
        mounted.push(tell);
        tellEach();
        return () => {
            mounted.splice(mounted.indexOf(tell), 1);
            tellEach();
        };
    }, []);
    return isFrontmost;
}
