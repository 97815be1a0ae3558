import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { DoubleTapGuard, FormScreen, ScreenHeader } from '../../components';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftFormFooter } from './DraftFormFooter';
import { DraftSaveStatus } from './DraftSaveStatus';
import { SaveFailureNotice } from './SaveFailureNotice';

interface DraftFormScreenProps extends ComponentProps<typeof DraftFormFooter> {
  title: string;
  submitCount: number;
  /** For a form whose buttons appear in the position of another button. */
  tapGuard?: Omit<ComponentProps<typeof DoubleTapGuard>, 'children'>;
  children: ReactNode;
}

/** Surrounds a draft's fields with its save status and its Save, Submit and Delete buttons. */
export function DraftFormScreen({
  title,
  submitCount,
  tapGuard,
  children,
  ...footerProps
}: DraftFormScreenProps): ReactElement {
  const navigation = useNavigation();
  const saveStatus = <DraftSaveStatus draftId={footerProps.draftId} />;
  const footer = <DraftFormFooter {...footerProps} />;
  return (
    <FormScreen
      submitCount={submitCount}
      header={<ScreenHeader title={title} onBack={navigation.goBack} trailing={saveStatus} />}
      footer={tapGuard ? <DoubleTapGuard {...tapGuard}>{footer}</DoubleTapGuard> : footer}
    >
      <SaveFailureNotice />
      {children}
      <DeleteDraftButton draftId={footerProps.draftId} />
    </FormScreen>
  );
}
