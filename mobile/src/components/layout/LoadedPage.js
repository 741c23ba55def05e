import { Loaded } from '../ui/Loaded';
import { Screen } from './Screen';

/** For a page that needs its record before it can be drawn, such as a form that edits one. */
export function LoadedPage({ query, title, children }) {
  if (query.data) return children(query.data);
  return (
    <Screen scroll title={title}>
      <Loaded query={query} />
    </Screen>
  );
}
