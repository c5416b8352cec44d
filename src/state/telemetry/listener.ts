import type { StartListening } from '../types';

export function reportEvents(_startListening: StartListening): void {}
