import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import PrivateInput from './PrivateInput';
import { t } from '../../i18n';
import { colors, radii, space } from '../../theme';

export default function SearchBox({ label, value, onChange, testID }) {
  return (
    <View style={styles.box}>
      <Icon name="search-outline" color={colors.secondary} />
      <PrivateInput
        testID={testID}
        aria-label={label}
        placeholder={label}
        autoCapitalize="characters"
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
      />
      {value !== '' && (
        <IconButton
          flat
          icon="close-circle"
          color={colors.secondary}
          label={t('patients.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingLeft: space.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
});
