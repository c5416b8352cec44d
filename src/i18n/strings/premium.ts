import { defineStrings } from '../defineStrings';

export const premium = defineStrings({}, {});
