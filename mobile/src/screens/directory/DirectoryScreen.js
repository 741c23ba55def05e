import { router } from 'expo-router';
import { PeoplePicker } from '../../components/directory/PeoplePicker';
import { Screen } from '../../components/layout/Screen';

export function DirectoryScreen() {
  return (
    <Screen background="card">
      <PeoplePicker onPick={({ id }) => router.push(`/directory/${id}`)} />
    </Screen>
  );
}
