export { paperIn } from './paper';
export { reportJob } from './reportJob';
