import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from '../../components';
import type { DraftSubmission } from './useDraftSubmission';

interface SubmissionStatusProps {
  submission: DraftSubmission;
  isProcessingMedia: boolean;
  /** Shown while the submission waits for that media. */
  waitingMessage: string;
  textStyle?: StyleProp<TextStyle>;
}

export function SubmissionStatus({
  submission: { isSubmitting, failureMessage },
  isProcessingMedia,
  waitingMessage,
  textStyle,
}: SubmissionStatusProps): ReactElement {
  return (
    <>
      {isSubmitting && isProcessingMedia && (
        <AppText aria-live="polite" variant="caption" tone="neutral" style={textStyle}>
          {waitingMessage}
        </AppText>
      )}
      {failureMessage !== null && (
        <AppText role="alert" variant="captionStrong" tone="danger" style={textStyle}>
          {failureMessage}
        </AppText>
      )}
    </>
  );
}
