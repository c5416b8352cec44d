import type { Appearance, Language, Settings } from '../../domain/records';
import type { RootState } from '../types';

export const selectSettings = (state: RootState): Settings => state.log.settings;

export const selectLanguage = (state: RootState): Language => state.log.settings.language;

export const selectAppearance = (state: RootState): Appearance => state.log.installation.appearance;
