export { GameEditScreen } from './GameEditScreen';
export { GamesScreen } from './GamesScreen';
export { OUTCOME_TINTS } from './OutcomeTile';
