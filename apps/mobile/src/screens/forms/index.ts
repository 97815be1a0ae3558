export * from './DeleteDraftButton';
export * from './DraftFormFooter';
export * from './DraftSaveStatus';
export * from './SaveFailureNotice';
export * from './UnsavedChangesDialog';
export * from './useDraftSubmission';
export * from './useEmptyDraftCleanup';
