import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import IconButton from './IconButton';
import Text from './Text';
import { t } from '../../i18n';
import { sizes, space } from '../../theme';

const LONG_TITLE = 18;
// The bar is pinned, so any larger and a long MRN would take much of the screen.
const LARGEST_SCALE = 1.3;

/** A back tile and a title, which is centred unless there is a toolbar of children beside it. */
export default function Header({ title, subtitle, subtitleTestID, children }) {
  const navigation = useNavigation();
  return (
    <View testID="toolbar" style={styles.bar}>
      <IconButton
        testID="back"
        icon="chevron-back"
        label={t('action.back')}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <View style={[styles.titles, !children && styles.centered]}>
        <Text
          variant={children && title.length > LONG_TITLE ? 'tag' : 'heading'}
          heading={1}
          maxFontSizeMultiplier={LARGEST_SCALE}
          centered={!children}
        >
          {title}
        </Text>
        {subtitle && (
          <Text
            testID={subtitleTestID}
            maxFontSizeMultiplier={LARGEST_SCALE}
            variant="caption"
            muted
            centered={!children}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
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
    paddingVertical: space.xs,
  },
  titles: { flex: 1 },
  centered: { marginRight: sizes.target },
});
