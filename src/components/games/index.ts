export { GameEditScreen } from './GameEditScreen';
export { GameLine } from './GameLine';
export { GamesScreen } from './GamesScreen';
export { OUTCOME_TINTS } from './OutcomeTile';
