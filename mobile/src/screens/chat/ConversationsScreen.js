import { ConversationsPane } from '../../components/chat/ConversationsPane';
import { SplitView } from '../../components/conversation/SplitView';
import { useIsWide } from '../../theme/useIsWide';

export function ConversationsScreen() {
  return useIsWide() ? <SplitView list={<ConversationsPane />} /> : <ConversationsPane />;
}
