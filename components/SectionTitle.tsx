import {StyleSheet} from 'react-native';
import {AppText} from './AppText';

export function SectionTitle({children}: {children: string}) {
  return (
    <AppText
      variant="overline"
      color="textMuted"
      role="heading"
      style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({title: {marginTop: 8}});
