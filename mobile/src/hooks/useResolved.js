import { useEffect, useState } from 'react';

/** The outcome of `load()`, as `{ data }` or `{ error }`. A new `load` starts afresh. */
export function useResolved(load) {
  const [outcome, setOutcome] = useState({});
  useEffect(() => {
    let isWanted = true;
    const settle = (result) => isWanted && setOutcome({ load, ...result });
    load().then(
      (data) => settle({ data }),
      (error) => settle({ error }),
    );
    return () => {
      isWanted = false;
    };
  }, [load]);
  return outcome.load === load ? outcome : {};
}
