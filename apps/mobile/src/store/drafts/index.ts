export * from './actionDrafts';
export * from './draft';
export * from './draftBase';
export * from './inspectionDrafts';
export * from './reportDrafts';
