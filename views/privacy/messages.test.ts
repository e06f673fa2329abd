import {readFileSync} from 'node:fs';
import {messages} from './messages';

const policy = readFileSync('PRIVACY-POLICY.md', 'utf8');

it.each(Object.keys(messages))(
  'PRIVACY-POLICY.md holds the text of %s',
  key => {
    expect(policy).toContain(messages[key].defaultMessage);
  },
);
