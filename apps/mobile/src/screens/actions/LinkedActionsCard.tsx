import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Divider, SectionHeading } from '../../components';
import { useAppSelector } from '../../hooks';
import { useTerms } from '../../i18n';
import { selectHasModule, selectLinkedActions } from '../../store';
import { spacing } from '../../theme';
import { LinkedActionRow } from './LinkedActionRow';

interface LinkedActionsCardProps {
  sourceId: string;
  /** Adds the Raise button. Without it, a source that has no actions renders nothing. */
  onRaiseAction?: () => void;
}

export function LinkedActionsCard({
  sourceId,
  onRaiseAction,
}: LinkedActionsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { getTerm, getInlineTerm } = useTerms();
  const hasActionsModule = useAppSelector((state) => selectHasModule(state, 'actions'));
  const actions = useAppSelector((state) => selectLinkedActions(state, sourceId));
  if (!hasActionsModule || (actions.length === 0 && !onRaiseAction)) return null;

  return (
    <Card>
      <SectionHeading
        title={getTerm('actions')}
        trailing={
          onRaiseAction && (
            <Button
              variant="text"
              label={t('actions.raise', { action: getInlineTerm('action') })}
              onPress={onRaiseAction}
              style={styles.raiseButton}
            />
          )
        }
      />
      {actions.length === 0 && <AppText tone="neutral">{t('actions.linked.empty')}</AppText>}
      {actions.map((action, index) => (
        <Fragment key={action.id}>
          {index > 0 && <Divider />}
          <LinkedActionRow action={action} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the card's padding, so that the heading keeps its height.
  raiseButton: { maxWidth: '60%', marginVertical: -spacing.sm, marginEnd: -spacing.xs },
});
