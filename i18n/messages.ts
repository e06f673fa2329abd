import type {MessageDescriptor} from 'react-intl';

/** Builds descriptors with the id `<scope>.<key>` from ICU message strings. */
export function defineScopedMessages<Key extends string>(
  scope: string,
  defaultMessages: Record<Key, string>,
): Record<Key, MessageDescriptor> {
  const entries = Object.entries<string>(defaultMessages).map(
    ([key, defaultMessage]) => [key, {id: `${scope}.${key}`, defaultMessage}],
  );
  return Object.fromEntries(entries);
}
