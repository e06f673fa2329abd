import type {ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {ScrollView, View} from 'react-native';
import {createStylesHook, GUTTER, radii} from '../helpers/theme';
import {commonMessages} from '../i18n/commonMessages';
import {AppText} from './AppText';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';

interface EmptyStateProps {
  /** An icon name, or a drawn illustration. */
  art: IconName | Exclude<ReactNode, string>;
  title: string;
  body: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills its parent and scrolls when the text is large. */
export function EmptyState({art, title, body, children}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.art}>
        {typeof art === 'string' ? (
          <View style={styles.iconCircle}>
            <Icon name={art as IconName} size={36} color="accent" />
          </View>
        ) : (
          art
        )}
      </View>
      <AppText variant="headline" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textMuted" align="center" style={styles.body}>
        {body}
      </AppText>
      {children}
    </ScrollView>
  );
}

export function ErrorState({onRetry}: {onRetry: () => void}) {
  const {formatMessage} = useIntl();
  return (
    <EmptyState
      art="warning"
      title={formatMessage(commonMessages.loadFailedTitle)}
      body={formatMessage(commonMessages.loadFailedBody)}>
      <Button label={formatMessage(commonMessages.retry)} onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createStylesHook(theme => ({
  content: {flexGrow: 1, justifyContent: 'center', gap: 8, padding: GUTTER},
  art: {alignItems: 'center', marginBottom: 16},
  iconCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: theme.surfaceRaised,
  },
  body: {marginBottom: 16, paddingHorizontal: GUTTER},
}));
