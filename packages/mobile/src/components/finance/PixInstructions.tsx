// The three steps of paying with Pix, with the code itself under the first.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const STEPS = ['copy', 'paste', 'confirm'] as const;
const STEP_BADGE_SIZE = 22;

interface PixInstructionsProps {
  pixCode: string;
}

export function PixInstructions({
  pixCode,
}: PixInstructionsProps): ReactElement {
  const { t } = useTranslation('finance');
  const styles = useStyles();

  return (
    <Section title={t('steps.title')}>
      <Card style={styles.card}>
        {STEPS.map((step, index) => (
          <View key={step} style={styles.step}>
            <View aria-hidden style={styles.badge}>
              <Text variant="label" color="accent" allowFontScaling={false}>
                {index + 1}
              </Text>
            </View>
            <View style={styles.stepContent}>
              <Text>{t(`steps.${step}`)}</Text>
              {step === 'copy' && (
                // Spelling out up to 512 characters helps nobody.
                <View aria-hidden style={styles.code}>
                  <Text
                    variant="monoLabel"
                    color="secondary"
                    numberOfLines={1}
                    ellipsizeMode="middle"
                  >
                    {pixCode}
                  </Text>
                </View>
              )}
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg },
  step: { flexDirection: 'row', gap: spacing.md },
  stepContent: { flex: 1, gap: spacing.sm },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: STEP_BADGE_SIZE,
    height: STEP_BADGE_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accentTint,
  },
  code: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.inset,
  },
}));
