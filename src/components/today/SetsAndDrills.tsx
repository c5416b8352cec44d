import type { DateKey } from '../../domain/records';

export function SetsAndDrills(_props: { date: DateKey }): null {
    return null;
}
