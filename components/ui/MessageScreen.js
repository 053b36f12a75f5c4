import { ScrollView, StyleSheet } from 'react-native';

import Button from './Button';
import { IconTile } from './Icon';
import Screen from './Screen';
import Text from './Text';
import { space } from '../../theme';

/** A screen with one message and at most one way on. It is never handed patient data. */
export default function MessageScreen({ icon, title, body, action }) {
  return (
    <Screen withoutToast footer={action && <Button {...action} />}>
      <ScrollView contentContainerStyle={styles.middle}>
        <IconTile name={icon} />
        <Text variant="title" heading={1} centered>
          {title}
        </Text>
        {body && (
          <Text muted centered>
            {body}
          </Text>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xxl,
  },
});
