// "Continue with Google", in Google's branding.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { googleButtonColors, googleLogoPaths } from '../../theme/googleBrand';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface GoogleButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function GoogleButton({
  isBusy,
  onPress,
}: GoogleButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}
    >
      <View aria-hidden>
        {isBusy ? (
          <ActivityIndicator />
        ) : (
          <Svg width={20} height={20} viewBox="0 0 48 48">
            {googleLogoPaths.map(path => (
              <Path key={path.fill} {...path} />
            ))}
          </Svg>
        )}
      </View>
      <Text variant="row" font="medium" style={styles.label}>
        {t('signIn.google')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ scheme }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: googleButtonColors[scheme].border,
    borderRadius: radii.md,
    backgroundColor: googleButtonColors[scheme].background,
  },
  label: { flexShrink: 1, color: googleButtonColors[scheme].text },
}));
