import { defineStrings } from '../defineStrings';

export const backup = defineStrings({}, {});
