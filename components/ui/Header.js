import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import Inline from './Inline';
import Text from './Text';
import { t } from '../../i18n';
import { sizes, space } from '../../theme';

/** A back tile, then either a centred title or a toolbar of children. */
export default function Header({ title, subtitle, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        testID="back"
        icon="chevron-back"
        label={t('action.back')}
        onPress={() => navigation.goBack()}
      />
      {children ? (
        <Inline style={styles.toolbar}>{children}</Inline>
      ) : (
        <View style={styles.titles}>
          <Text variant="heading" heading={1} centered>
            {title}
          </Text>
          {subtitle && (
            <Text variant="caption" muted centered>
              {subtitle}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  titles: { flex: 1, marginRight: sizes.target },
  toolbar: { flex: 1, justifyContent: 'flex-end' },
});
