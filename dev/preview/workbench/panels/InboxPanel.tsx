// The mail that the server has sent since it started, newest first.

import Mail from 'lucide-react-native/icons/mail';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { SAMPLE_EMAIL } from '../../../sample/profile';
import type { InboxMail } from '../../../workbenchContract';
import { useServerData, useTimeFormatter } from '../api';
import { Card, EmptyState, radii, Text, Touchable } from '../appKit';
import { QueryStatus } from '../controls/QueryStatus';
import { layout } from '../layout';

export function InboxPanel(): ReactElement {
  const mails = useServerData<InboxMail[]>('/dev-api/mails');
  return (
    <>
      <QueryStatus query={mails} />
      {mails.data?.length === 0 && (
        <EmptyState
          icon={Mail}
          title="No mail yet"
          message={`Sign in as ${SAMPLE_EMAIL}, or with any other address for a new account. The code arrives here.`}
        />
      )}
      {mails.data?.map((mail, index) => (
        <MailCard key={mail.id} mail={mail} isNewest={index === 0} />
      ))}
    </>
  );
}

interface MailCardProps {
  mail: InboxMail;
  isNewest: boolean;
}

function MailCard({ mail, isNewest }: MailCardProps): ReactElement {
  const formatTime = useTimeFormatter();
  const [isExpanded = isNewest, setIsExpanded] = useState<boolean>();

  return (
    <Card style={layout.stack}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={layout.row}
      >
        <View style={layout.fill}>
          <Text variant="row">{mail.subject}</Text>
          <Text variant="secondary">To {mail.recipient}</Text>
        </View>
        {mail.sentAt && (
          <Text variant="monoLabel" color="secondary">
            {formatTime(mail.sentAt)}
          </Text>
        )}
      </Touchable>
      {isExpanded && (
        <iframe
          title={mail.subject}
          sandbox="allow-popups allow-popups-to-escape-sandbox"
          srcDoc={`<base target="_blank">${mail.html}`}
          style={iframeStyle}
        />
      )}
      {mail.attachmentNames.map((name, index) => (
        <Text key={index} variant="control">
          <a href={`/dev-api/mails/${mail.id}/attachments/${index}`} download>
            {name}
          </a>
        </Text>
      ))}
    </Card>
  );
}

const iframeStyle: CSSProperties = {
  height: 400,
  border: 0,
  borderRadius: radii.md,
};
