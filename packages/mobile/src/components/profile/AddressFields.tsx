// The four fields of the boarding address, in two rows that stack for large text.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FormTextField } from '../common/FormTextField';
import { layoutStyles } from '../common/layoutStyles';

const MIN_FIELD_WIDTH = 135;
const NUMBER_FIELD_WIDTH = 88;

export function AddressFields(): ReactElement {
  const { t } = useTranslation('profile');
  const { fontScale } = useWindowDimensions();
  const sharedProps = {
    invalidMessage: t('address.invalidText'),
    autoCapitalize: 'words',
    autoCorrect: false,
    style: {
      ...layoutStyles.wrappingItem,
      flexBasis: MIN_FIELD_WIDTH * fontScale,
    },
  } as const;

  return (
    <View style={styles.rows}>
      <View style={styles.row}>
        <FormTextField
          {...sharedProps}
          name="addressStreet"
          nextFieldName="addressNumber"
          label={t('address.street')}
          autoComplete="address-line1"
        />
        {/* The full keyboard, for numbers such as "s/n" and "120-A". */}
        <FormTextField
          {...sharedProps}
          name="addressNumber"
          nextFieldName="addressDistrict"
          label={t('address.number')}
          autoCapitalize="none"
          style={{ flexBasis: NUMBER_FIELD_WIDTH * fontScale }}
        />
      </View>
      <View style={styles.row}>
        <FormTextField
          {...sharedProps}
          name="addressDistrict"
          nextFieldName="addressCity"
          label={t('address.district')}
          textContentType="sublocality"
        />
        <FormTextField
          {...sharedProps}
          name="addressCity"
          label={t('address.city')}
          textContentType="addressCity"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
