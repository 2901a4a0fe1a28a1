// The form for a new report, or for one that the server rejected.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/common/Button';
import { FieldError } from '../../components/common/FieldError';
import { useKeyboardScroll } from '../../components/common/keyboard';
import { Notice } from '../../components/common/Notice';
import { ScreenFooter } from '../../components/common/ScreenFooter';
import { ScrollContent } from '../../components/common/ScrollContent';
import { showToast } from '../../components/common/Toast';
import { DiscardReportButton } from '../../components/incidents/DiscardReportButton';
import { NoticeWithAction } from '../../components/incidents/NoticeWithAction';
import { useIncidentTexts } from '../../components/incidents/useIncidentTexts';
import type { ReportValues } from '../../helpers/incidentReport';
import { useReportForm } from '../../hooks/incidents/useReportForm';
import type { ScreenProps } from '../../navigation/types';
import { DetailScreen } from '../common/DetailScreen';
import {
  DescriptionInput,
  LinesInput,
  OccurredAtInput,
  SeverityInput,
  TypeInput,
} from './ReportFields';

export function NewIncidentScreen({
  navigation,
  route,
}: ScreenProps<'NewIncident'>): ReactElement {
  const { t } = useTranslation(['incidents', 'common']);
  const { describeDelivery } = useIncidentTexts();
  const isMotionReduced = useReducedMotion();
  const report = useReportForm(route.params ?? {});
  const { form, rejection } = report;
  const { control, formState } = form;
  const scrollRef = useRef<ScrollView>(null);
  const linesOffsetRef = useRef(0);
  // The description is the only text field, and is near the end of the form.
  const handleLayout = useKeyboardScroll(() =>
    scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })
  );

  async function submitValues(values: ReportValues): Promise<void> {
    if (!(await report.submitReport(values))) {
      form.setError('root', { message: t('errors.notStored') });
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t('toasts.saved') });

    const outcome = await report.attemptDelivery();
    if (outcome) showToast({ message: t(`toasts.${outcome}`) });
  }

  function discardDraft(): void {
    const discardedValues = report.discardDraft();
    showToast({
      message: t('toasts.draftDiscarded'),
      action: {
        label: t('common:actions.undo'),
        onPress: () => form.reset(discardedValues),
      },
    });
  }

  // The fields above the lines are preselected, so they have no errors.
  function scrollToErrors(): void {
    scrollRef.current?.scrollTo({
      y: linesOffsetRef.current,
      animated: !isMotionReduced,
    });
  }

  return (
    <DetailScreen title={t(rejection ? 'delivery.edit' : 'form.title')}>
      <ScrollContent ref={scrollRef} onLayout={handleLayout}>
        {rejection && (
          <Notice
            tone="bad"
            icon={CircleAlert}
            message={t('errors.rejected', {
              message: describeDelivery(rejection),
            })}
          />
        )}
        {report.isDraftRestored && (
          <NoticeWithAction
            tone="neutral"
            icon={FilePenLine}
            message={t('form.draftRestored')}
            action={{ label: t('form.startOver'), onPress: discardDraft }}
          />
        )}
        <TypeInput control={control} />
        <SeverityInput control={control} />
        <View
          onLayout={event => {
            linesOffsetRef.current = event.nativeEvent.layout.y;
          }}
        >
          <LinesInput
            control={control}
            serverError={rejection?.fields.lineIds}
          />
        </View>
        <DescriptionInput
          control={control}
          serverError={rejection?.fields.description}
        />
        <OccurredAtInput
          control={control}
          serverError={rejection?.fields.occurredAt}
        />
        {rejection && (
          <DiscardReportButton
            onDiscard={() => {
              report.discardReport();
              navigation.goBack();
            }}
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        <FieldError message={formState.errors.root?.message} />
        <Button
          label={t('form.send')}
          isBusy={formState.isSubmitting}
          onPress={() => void form.handleSubmit(submitValues, scrollToErrors)()}
        />
      </ScreenFooter>
    </DetailScreen>
  );
}
