import type { Report } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLabel, type IconAppearance } from '../../../components';
import { useTerms } from '../../../i18n';
import { radii, spacing, useTheme } from '../../../theme';

type StepState = 'approved' | 'waiting' | 'rejected' | 'notStarted';

const APPEARANCE_BY_STATE: Record<StepState, IconAppearance> = {
  approved: { icon: 'checkmark-circle', tone: 'success' },
  waiting: { icon: 'radio-button-on', tone: 'warning' },
  rejected: { icon: 'close-circle', tone: 'danger' },
  notStarted: { icon: 'ellipse-outline', tone: 'neutral' },
};

function getStepState({ status, approval_step }: Report, stepIndex: number): StepState {
  if (stepIndex < approval_step) return 'approved';
  if (stepIndex > approval_step) return 'notStarted';
  return status === 'rejected' ? 'rejected' : 'waiting';
}

/** One segment for each step of the approval chain. For a single step, the status chip says it all. */
export function ApprovalProgress({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const { getTerm } = useTerms();
  const { colors, tones } = useTheme();
  if (report.approval_chain.length < 2) return null;

  return (
    <View style={styles.steps}>
      {report.approval_chain.map((role, index) => {
        const state = getStepState(report, index);
        const appearance = APPEARANCE_BY_STATE[state];
        const barColor =
          state === 'notStarted' ? colors.chipBorder : tones[appearance.tone].foreground;
        return (
          <View
            key={index}
            accessible
            aria-label={t(`reportDetail.steps.${state}`, { step: index + 1, role: getTerm(role) })}
            style={styles.step}
          >
            <View style={[styles.bar, { backgroundColor: barColor }]} />
            <IconLabel {...appearance} label={getTerm(role)} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  step: { flexGrow: 1, flexBasis: 100, gap: 6 },
  bar: { height: 4, borderRadius: radii.pill },
});
