// What the passenger reported, at the top of Incident detail.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedIncident } from '../../helpers/incidentList';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { IncidentHeading } from './IncidentHeading';
import { ReportedTrip } from './ReportedTrip';

interface IncidentCardProps {
  incident: ListedIncident;
}

export function IncidentCard({ incident }: IncidentCardProps): ReactElement {
  return (
    <Card testID="reported-incident" style={styles.card}>
      <IncidentHeading incident={incident} />
      <Text selectable>{incident.description}</Text>
      <ReportedTrip trip={incident.trip} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
