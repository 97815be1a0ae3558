import {
  ACTION_TRANSITIONS,
  canTransition,
  isReviewer,
  type CorrectiveAction,
} from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, IconDisc } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useTerms } from '../../../i18n';
import { selectUser, selectUsersById } from '../../../store';
import { spacing } from '../../../theme';

/** Replaces the Close button for a user who may not verify their own work. */
export function VerifierNote({ action }: { action: CorrectiveAction }): ReactElement {
  const { t } = useTranslation();
  const { getInlineTerm } = useTerms();
  const user = useAppSelector(selectUser);
  const raiser = useAppSelector(selectUsersById).get(action.raised_by);
  const canRaiserVerify =
    raiser?.active === true &&
    canTransition({ ...raiser, tenant_id: action.tenant_id }, action, ACTION_TRANSITIONS.close);
  const roles = { supervisor: getInlineTerm('supervisor'), office: getInlineTerm('office') };

  return (
    <View style={styles.note}>
      <IconDisc icon="hourglass" tone="warning" size={36} />
      <AppText variant="label" style={styles.text}>
        {canRaiserVerify
          ? t('actions.verifier.raiser', { name: raiser.name })
          : t(`actions.verifier.${isReviewer(user.role) ? 'colleague' : 'reviewer'}`, roles)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
