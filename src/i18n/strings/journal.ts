import { defineStrings } from '../defineStrings';

export const journal = defineStrings({}, {});
