import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { getAdapters } from '../../adapters';
import { useUser } from '../../stores/session';
import { colors, spacing } from '../../theme';
import {
  Column,
  Header,
  Icon,
  IntroCard,
  ListGroup,
  ListRow,
  Logo,
  OfflineBadge,
  Screen,
  SectionLabel,
  Text,
} from '../../ui';
import { QUESTIONS, type Question } from './questions';
import { SupportContacts } from './SupportContacts';

const MAP_CREDITS = [
  {
    title: '© OpenStreetMap contributors',
    subtitle: 'Streets and routes, under the ODbL',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { title: 'GeoNames', subtitle: 'Towns, under CC BY 4.0', url: 'https://www.geonames.org' },
];

function QuestionRow({ question, answer }: Question): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color={colors.textSecondary} />
        }
      />
      {isExpanded && (
        <Text color="textSecondary" style={styles.answer}>
          {answer}
        </Text>
      )}
    </View>
  );
}

export function HelpScreen(): ReactElement {
  const { role } = useUser();
  const { system } = getAdapters();
  return (
    <Screen header={<Header title="Help" navigationButton="menu" trailing={<OfflineBadge />} />}>
      <IntroCard
        icon="help-buoy"
        title="We’re here to help"
        message="Asking about a booking? Keep its reference at hand so we can find it quickly."
      />
      <SupportContacts />
      <SectionLabel>Common questions</SectionLabel>
      <ListGroup>
        {QUESTIONS[role].map((item) => (
          <QuestionRow key={item.question} {...item} />
        ))}
      </ListGroup>
      <SectionLabel>Map data</SectionLabel>
      <ListGroup>
        {MAP_CREDITS.map(({ url, ...credit }) => (
          <ListRow
            key={url}
            {...credit}
            role="link"
            trailing={<Icon name="open-outline" color={colors.textSecondary} />}
            onPress={() => system.openUrl(url)}
          />
        ))}
      </ListGroup>
      <Column align="center" gap="sm" style={styles.version}>
        <Logo size={28} />
        <Text variant="caption" color="textSecondary">
          Version {version}
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.md },
  version: { paddingVertical: spacing.lg },
});
