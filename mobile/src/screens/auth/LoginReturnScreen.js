import { Redirect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { useState } from 'react';
import { useAccount } from '../../stores/account';

function handAnswerToOpener() {
  try {
    return maybeCompleteAuthSession().type === 'success';
  } catch {
    // The window that asked has gone, so sign-in starts over in this one.
    return false;
  }
}

/** Where the login returns in a browser: this pop-up passes the answer on and is closed. */
export function LoginReturnScreen() {
  const [isHandedOver] = useState(handAnswerToOpener);
  const isSignedIn = useAccount(({ status }) => status === 'signedIn');
  return isHandedOver ? null : <Redirect href={isSignedIn ? '/' : '/sign-in'} />;
}
