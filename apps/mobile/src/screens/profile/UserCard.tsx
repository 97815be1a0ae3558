import type { User } from '@toeboard/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Card } from '../../components';
import { createThemedStyles, radii, spacing } from '../../theme';

interface UserCardProps {
  user: User;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function UserCard({ user }: UserCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="title" allowFontScaling={false} style={styles.initials}>
          {getInitials(user.name)}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="heading">{user.name}</AppText>
        <AppText variant="caption" tone="neutral">
          {user.email}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  initials: { color: colors.onPrimary },
  text: { flex: 1 },
}));
