import type { StartListening } from '../types';

export function syncReminders(_startListening: StartListening): void {}
