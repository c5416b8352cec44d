import { defineStrings } from '../defineStrings';

export const drills = defineStrings({}, {});
