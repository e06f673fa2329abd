import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon, type IconName} from '../../components/Icon';

interface TopicCardProps {
  icon: IconName;
  title: string;
  /** A blank line separates paragraphs. */
  body: string;
}

export function TopicCard({icon, title, body}: TopicCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={icon} color="accent" />
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {body.split('\n\n').map(paragraph => (
        <AppText key={paragraph} color="textMuted">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  title: {flex: 1},
});
