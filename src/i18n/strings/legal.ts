import { defineStrings } from '../defineStrings';

export const legal = defineStrings({}, {});
