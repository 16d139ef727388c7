import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { colors, type Tone } from '../../theme';
import {
  Badge,
  Card,
  Column,
  Divider,
  ErrorBanner,
  ListGroup,
  ListRow,
  Photo,
  Row,
  Text,
} from '../../ui';
import { reasonOptions, useProblemReportsQuery } from './problemReport';

const OUTCOMES: Record<
  Schemas['ProblemResolution'] | 'open',
  { label: string; tone: Tone; message: string }
> = {
  open: { label: 'In review', tone: 'warning', message: 'We’ll notify you of the outcome.' },
  refunded: {
    label: 'Refunded',
    tone: 'success',
    message: 'What you paid is back in your wallet.',
  },
  resolved: { label: 'Resolved', tone: 'success', message: 'We’ve dealt with this problem.' },
  dismissed: { label: 'Closed', tone: 'neutral', message: 'We looked into this and closed it.' },
};

function ProblemReportCard({ report }: { report: Schemas['ProblemReport'] }): ReactElement {
  const { label, tone, message } = OUTCOMES[report.resolution ?? 'open'];
  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="bodyStrong">{reasonOptions[report.reason].title}</Text>
          <Text variant="caption" color="textSecondary">
            Reported: {formatDateTime(report.createdAt)}
          </Text>
        </Column>
        <Badge label={label} tone={tone} />
      </Row>
      {report.note ? <Text>{report.note}</Text> : null}
      {report.photoUrl ? (
        <Photo url={report.photoUrl} label="Problem photo" style={styles.photo} />
      ) : null}
      <Divider />
      <Text color="textSecondary">{report.resolutionNote ?? message}</Text>
    </Card>
  );
}

/** A booking's reports with their outcomes, and the way to a new one unless one is still open. */
export function ProblemReportList({ bookingId }: { bookingId: string }): ReactElement {
  const navigation = useNavigation();
  const { data: reports = [], error, refetch } = useProblemReportsQuery(bookingId);
  return (
    <>
      <ErrorBanner error={error} onRetry={() => void refetch()} />
      {reports.map((report) => (
        <ProblemReportCard key={report.id} report={report} />
      ))}
      {reports.every((report) => report.resolution) && (
        <ListGroup>
          <ListRow
            icon="flag"
            iconColor={colors.error}
            title="Report a problem"
            subtitle="Soako support will look into it"
            onPress={() => navigation.navigate('ReportProblem', { bookingId })}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, height: 72 } });
