import { MINUTE } from '@companion/rules/common/durations';
import { useEffect, useState } from 'react';
import { onForegroundChange } from '../device/lifecycle';
import { useAccount } from '../stores/account';

/** The server's time in milliseconds, renewed as each step begins. */
export function useNow(step = MINUTE) {
  const clockOffset = useAccount((state) => state.clockOffset);
  const [phoneNow, setPhoneNow] = useState(Date.now);

  useEffect(() => {
    // Counted from the time on show, so that one that is already out of date is renewed at once.
    const due = phoneNow + step - ((phoneNow + clockOffset) % step);
    const wait = Date.now() < phoneNow ? 0 : due - Date.now();
    const timer = setTimeout(() => setPhoneNow(Date.now()), Math.max(1, wait));
    return () => clearTimeout(timer);
  }, [phoneNow, clockOffset, step]);
  // Timers stand still while a phone sleeps.
  useEffect(() => onForegroundChange(() => setPhoneNow(Date.now())), []);

  return phoneNow + clockOffset;
}
