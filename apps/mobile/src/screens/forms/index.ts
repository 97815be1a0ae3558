export * from './DeleteDraftButton';
export * from './DraftFormFooter';
export * from './DraftSaveStatus';
export * from './SaveFailureNotice';
export * from './useDraftSubmission';
export * from './useEmptyDraftCleanup';
