import { useNavigation } from '@react-navigation/native';
import type { CorrectiveAction } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable, AppText } from '../../components';
import { useAppSelector } from '../../hooks';
import { joinDetails } from '../../i18n';
import { selectUsersById } from '../../store';
import { sizes, spacing } from '../../theme';
import { ActionStatusChip } from './ActionStatusChip';
import { useDueStatus } from './useDueStatus';

/** An action as the report or inspection item that it was raised from lists it. */
export function LinkedActionRow({ action }: { action: CorrectiveAction }): ReactElement {
  const navigation = useNavigation();
  const { dueText, overdueText } = useDueStatus(action);
  const owner = useAppSelector(selectUsersById).get(action.owner_id);
  return (
    <AppPressable
      onPress={() => navigation.navigate('ActionDetail', { actionId: action.id })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {action.title}
        </AppText>
        <AppText variant="caption" tone={overdueText === null ? 'neutral' : 'danger'}>
          {joinDetails([owner?.name, overdueText ?? dueText])}
        </AppText>
      </View>
      <ActionStatusChip status={action.status} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  // A chip that would leave the text less than this width wraps below it.
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
