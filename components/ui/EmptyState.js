import { StyleSheet } from 'react-native';

import Card from './Card';
import { IconTile } from './Icon';
import Text from './Text';
import { space } from '../../theme';

export default function EmptyState({ icon, title, hint }) {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} />
      <Text variant="heading" heading={2} centered>
        {title}
      </Text>
      <Text muted centered>
        {hint}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.xxl,
  },
});
