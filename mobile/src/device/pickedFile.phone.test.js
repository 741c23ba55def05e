import { File, Paths } from 'expo-file-system';
import { releasePickedFile } from './pickedFile';

test('the picker’s copy is deleted, and a file elsewhere is left alone', () => {
  const files = [
    new File(Paths.cache, 'DocumentPicker', 'pay.csv'),
    new File(Paths.document, 'pay.csv'),
  ];
  for (const file of files) {
    file.create({ intermediates: true });
    releasePickedFile({ uri: file.uri });
  }
  expect(files.map((file) => file.exists)).toEqual([false, true]);
});
