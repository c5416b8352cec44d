import { defineStrings } from '../defineStrings';

export const games = defineStrings({}, {});
