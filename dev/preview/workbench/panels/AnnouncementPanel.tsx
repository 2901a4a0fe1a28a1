// The operator's form for publishing an announcement.

import {
  announcementCategorySchema,
  type PublishAnnouncementRequest,
} from '@vaivem/shared';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactElement } from 'react';
import { describeError, parseApiError, useStaffWrite } from '../api';
import {
  Button,
  FieldError,
  Notice,
  SegmentedControl,
  TextField,
} from '../appKit';
import { LineSelect } from '../controls/LineSelect';
import { createOptions, formatLabel } from '../labels';

const EXAMPLE_ANNOUNCEMENT: PublishAnnouncementRequest = {
  category: 'delay',
  lineIds: [],
  title: 'Accident on Rodovia Castello Branco',
  body: 'One lane is closed near the Osasco toll. Expect about 15 minutes of delay.',
};

export function AnnouncementPanel(): ReactElement {
  const write = useStaffWrite();
  const [draft, setDraft] = useState(EXAMPLE_ANNOUNCEMENT);
  const fieldErrors = parseApiError(write.error)?.fields;

  function updateDraft(changes: Partial<PublishAnnouncementRequest>): void {
    setDraft({ ...draft, ...changes });
    write.reset();
  }

  return (
    <>
      <SegmentedControl
        label="Category"
        options={createOptions(announcementCategorySchema.options)}
        value={draft.category}
        onChange={category => updateDraft({ category })}
      />
      <LineSelect
        lineId={draft.lineIds[0]}
        onChange={lineId => updateDraft({ lineIds: lineId ? [lineId] : [] })}
      />
      {(['title', 'body'] as const).map(name => (
        <TextField
          key={name}
          label={formatLabel(name)}
          multiline={name === 'body'}
          value={draft[name]}
          onChangeText={text => updateDraft({ [name]: text })}
          error={fieldErrors?.[name]}
        />
      ))}
      <Button
        label="Publish"
        icon={Megaphone}
        isBusy={write.isPending}
        onPress={() =>
          write.mutate({ method: 'POST', url: '/announcements', data: draft })
        }
      />
      {!fieldErrors && <FieldError message={describeError(write.error)} />}
      {write.isSuccess && (
        <Notice role="status" tone="good" message="Published." />
      )}
      <Notice message="For a notification to tap, allow notifications under Device, and keep the category on in the app under Profile › Communication." />
    </>
  );
}
