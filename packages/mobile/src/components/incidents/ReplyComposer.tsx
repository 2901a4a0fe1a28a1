// The reply input and its send button, pinned below the timeline.

import {
  createIncidentReplyRequestSchema,
  INCIDENT_REPLY_LENGTH,
} from '@vaivem/shared';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { fonts, radii, sizes, spacing } from '../../theme/tokens';
import { FieldError } from '../common/FieldError';
import { Icon } from '../common/Icon';
import { ScreenFooter } from '../common/ScreenFooter';
import { Touchable } from '../common/Touchable';
import { useIncidentTexts } from './useIncidentTexts';

interface ReplyComposerProps {
  body: string;
  isSending: boolean;
  sendError: string | null;
  onChangeBody: (body: string) => void;
  onSend: () => void;
}

export function ReplyComposer({
  body,
  isSending,
  sendError,
  onChangeBody,
  onSend,
}: ReplyComposerProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { describeTextIssue } = useIncidentTexts();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  const issue = createIncidentReplyRequestSchema.safeParse({ body }).error
    ?.issues[0];
  // An empty reply only disables the button.
  const validationError =
    issue && issue.code !== 'too_small'
      ? describeTextIssue(issue.code, INCIDENT_REPLY_LENGTH)
      : null;

  return (
    <ScreenFooter>
      <FieldError message={validationError ?? sendError} />
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('detail.writeReply')}
          placeholder={t('detail.writeReply')}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          value={body}
          onChangeText={onChangeBody}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput]}
        />
        <Touchable
          aria-label={t('detail.sendReply')}
          aria-busy={isSending}
          disabled={isSending || issue !== undefined}
          onPress={onSend}
          style={[styles.button, issue && styles.disabledButton]}
        >
          {isSending ? (
            <ActivityIndicator aria-hidden color={colors.onAccent} />
          ) : (
            <Icon icon={Send} color={issue ? 'secondary' : 'onAccent'} />
          )}
        </Touchable>
      </View>
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.control,
    maxHeight: 132,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  focusedInput: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.md,
    backgroundColor: colors.accent,
  },
  disabledButton: { backgroundColor: colors.neutralButton },
}));
