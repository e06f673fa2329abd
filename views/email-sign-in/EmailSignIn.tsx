import {useState} from 'react';
import {AddressStep} from './AddressStep';
import {CodeStep} from './CodeStep';

export function EmailSignIn() {
  const [{email, isCodeSent}, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onChangeAddress={() => setProgress({email, isCodeSent: false})}
    />
  ) : (
    <AddressStep
      initialEmail={email}
      onCodeSent={address => setProgress({email: address, isCodeSent: true})}
    />
  );
}
