import { defineStrings } from '../defineStrings';

export const sets = defineStrings({}, {});
