import { MINUTE } from '@companion/rules/common/durations';
import { useEffect, useState } from 'react';
import { serverNow, useAccount } from '../stores/account';

/** The server's time in milliseconds, renewed as each step begins. */
export function useNow(step = MINUTE) {
  const clockOffset = useAccount((state) => state.clockOffset);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    const timer = setTimeout(() => setPhoneNow(Date.now()), step - (serverNow() % step));
    return () => clearTimeout(timer);
  }, [phoneNow, clockOffset, step]);

  return phoneNow + clockOffset;
}
