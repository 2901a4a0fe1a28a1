// Binds the report form's fields to its state, each with its error.

import {
  countCharacters,
  INCIDENT_DESCRIPTION_LENGTH,
  incidentSeveritySchema,
  MAX_INCIDENT_LINE_COUNT,
} from '@vaivem/shared';
import type { ReactElement } from 'react';
import {
  useController,
  useWatch,
  type Control,
  type ControllerFieldState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { TextField } from '../../components/common/TextField';
import { FieldGroup } from '../../components/incidents/FieldGroup';
import { IncidentTypeField } from '../../components/incidents/IncidentTypeField';
import { OccurredAtField } from '../../components/incidents/OccurredAtField';
import { useIncidentTexts } from '../../components/incidents/useIncidentTexts';
import { useCapabilities } from '../../context/AppContext';
import type { ReportValues } from '../../helpers/incidentReport';
import { AffectedLinesField } from './AffectedLinesField';

interface ReportFieldProps {
  control: Control<ReportValues>;
  /** The server's objection to the field's initial value. */
  serverError?: string;
}

function getActiveServerError(
  { isDirty }: ControllerFieldState,
  serverError: string | undefined
): string | undefined {
  return isDirty ? undefined : serverError;
}

export function TypeInput({ control }: ReportFieldProps): ReactElement {
  const { field } = useController({ control, name: 'type' });
  return <IncidentTypeField value={field.value} onChange={field.onChange} />;
}

export function SeverityInput({ control }: ReportFieldProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { field } = useController({ control, name: 'severity' });
  return (
    <FieldGroup label={t('form.severity')}>
      <SegmentedControl
        label={t('form.severity')}
        options={incidentSeveritySchema.options.map(value => ({
          value,
          label: t(`severities.${value}`),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldGroup>
  );
}

export function LinesInput({
  control,
  serverError,
}: ReportFieldProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { field, fieldState } = useController({ control, name: 'lineIds' });
  const trip = useWatch({ control, name: 'trip' });
  const validationMessage =
    fieldState.error?.type === 'too_big'
      ? t('errors.tooManyLines', { max: MAX_INCIDENT_LINE_COUNT })
      : t('errors.noLine');
  return (
    <AffectedLinesField
      lineIds={field.value}
      trip={trip}
      error={
        fieldState.error
          ? validationMessage
          : getActiveServerError(fieldState, serverError)
      }
      onChange={field.onChange}
    />
  );
}

export function DescriptionInput({
  control,
  serverError,
}: ReportFieldProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { describeTextIssue } = useIncidentTexts();
  const { field, fieldState } = useController({ control, name: 'description' });
  return (
    <TextField
      multiline
      label={t('form.description')}
      placeholder={t('form.descriptionPlaceholder')}
      hint={t('form.characterCount', {
        length: countCharacters(field.value),
        max: INCIDENT_DESCRIPTION_LENGTH.max,
      })}
      error={
        fieldState.error
          ? describeTextIssue(
              fieldState.error.type,
              INCIDENT_DESCRIPTION_LENGTH
            )
          : getActiveServerError(fieldState, serverError)
      }
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}

export function OccurredAtInput({
  control,
  serverError,
}: ReportFieldProps): ReactElement {
  const { DateTimePicker } = useCapabilities();
  const { field, fieldState } = useController({ control, name: 'occurredAt' });
  return (
    <OccurredAtField
      value={field.value}
      error={getActiveServerError(fieldState, serverError)}
      onChange={field.onChange}
      DateTimePicker={DateTimePicker}
    />
  );
}
