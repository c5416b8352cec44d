import { defineStrings } from '../defineStrings';

export const compare = defineStrings({}, {});
