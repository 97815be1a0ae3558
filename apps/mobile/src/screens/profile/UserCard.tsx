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
      <AppText variant="title" style={styles.text}>
        {user.name}
      </AppText>
      <AppText tone="neutral" style={styles.text}>
        {user.email}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.xl },
  avatar: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  initials: { color: colors.onPrimary },
  text: { textAlign: 'center' },
}));
