export { GameEditScreen as default } from '../src/components/games';
