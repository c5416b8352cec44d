import { defineStrings } from '../defineStrings';

export const report = defineStrings({}, {});
