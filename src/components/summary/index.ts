export { formatGameDate } from './game-date';
export { isEvenGame } from './summary-description';
export { SummaryView } from './SummaryView';
