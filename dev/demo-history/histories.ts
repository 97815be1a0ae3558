import { CONSTRUCTION_HISTORY } from './constructionHistory';
import { QUARRY_HISTORY } from './quarryHistory';

export const DEMO_HISTORIES = [CONSTRUCTION_HISTORY, QUARRY_HISTORY];
